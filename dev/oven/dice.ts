const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Repeatable random choices, from the Park–Miller generator. */
export function seededDice(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;
  const fraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // A small seed's first draw is always near zero.
  fraction();
  const between = (min: number, max: number, step = 1) =>
    min + step * Math.floor(fraction() * (Math.floor((max - min) / step) + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)]!,
  };
}

export type Dice = ReturnType<typeof seededDice>;
