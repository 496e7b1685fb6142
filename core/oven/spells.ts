import type { Period, TimedDish } from '../schedule/types';

/** A dish's time in an oven at one temperature. */
export interface Spell extends Period {
  timed: TimedDish;
  tempC: number;
}

/** One spell, or two for a dish that stays in through the turn-up. */
export function spellsOf(
  timed: TimedDish,
  { from, to }: Period,
  turnUp: { at: number; tempC: number } | null,
): Spell[] {
  if (timed.tempC === null) {
    return [];
  }
  const whole = { timed, from, to, tempC: timed.tempC };
  const spells =
    turnUp && timed.ridesTurnUp
      ? [
          { ...whole, to: Math.min(to, turnUp.at) },
          { ...whole, from: Math.max(from, turnUp.at), tempC: turnUp.tempC },
        ]
      : [whole];
  return spells.filter(spell => spell.from < spell.to);
}
