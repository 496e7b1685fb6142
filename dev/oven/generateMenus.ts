import type {
  OvenDish,
  OvenMenu,
  OvenPlan,
} from '../../core/oven/planner/types';
import { seededDice, type Dice } from './dice';
import { MEATS, SIDES } from './larder';

interface Occasion {
  meats: (keyof typeof MEATS)[];
  /** How likely each side is, roughly as in the stored menus. */
  sides: Partial<Record<keyof typeof SIDES, number>>;
}

const SUNDAY: Occasion = {
  meats: ['beef', 'beef', 'beef', 'chicken', 'chicken', 'lamb', 'pork', 'duck'],
  sides: {
    potatoes: 0.9,
    yorkshires: 0.7,
    carrots: 0.5,
    parsnips: 0.5,
    cauliflower: 0.45,
    stuffing: 0.25,
    pigsInBlankets: 0.15,
    nutRoast: 0.15,
    dauphinoise: 0.1,
  },
};
const CHRISTMAS: Occasion = {
  meats: ['turkey', 'turkey', 'turkey', 'turkey', 'goose', 'beef'],
  sides: {
    potatoes: 1,
    stuffing: 0.95,
    pigsInBlankets: 0.9,
    parsnips: 0.7,
    yorkshires: 0.7,
    carrots: 0.65,
    cauliflower: 0.45,
    nutRoast: 0.25,
  },
};
const THANKSGIVING: Occasion = {
  meats: ['turkey'],
  sides: {
    stuffing: 1,
    rolls: 0.95,
    greenBeans: 0.9,
    sweetPotatoes: 0.85,
    carrots: 0.45,
    potatoes: 0.4,
    nutRoast: 0.15,
    cauliflower: 0.1,
  },
};
const EASTER: Occasion = {
  meats: ['lamb', 'lamb', 'gammon'],
  sides: {
    potatoes: 0.65,
    carrots: 0.65,
    parsnips: 0.5,
    yorkshires: 0.4,
    dauphinoise: 0.35,
    cauliflower: 0.35,
    nutRoast: 0.3,
    rolls: 0.1,
  },
};

// Repeats make a choice more likely.
const OCCASIONS = [
  SUNDAY,
  SUNDAY,
  SUNDAY,
  CHRISTMAS,
  CHRISTMAS,
  THANKSGIVING,
  EASTER,
];
const KITCHENS = [[4], [4], [4], [4], [6], [6], [4, 2], [4, 2], [6, 2]];
const EXTRA_MEATS = [MEATS.gammon, MEATS.gammon, MEATS.chicken, MEATS.beef];

const resized = (dice: Dice, meat: OvenDish) => ({
  ...meat,
  cookMin: meat.cookMin + dice.between(-30, 30, 5),
});

/** A menu like the stored ones: a meat or two, and the occasion's usual sides. */
export function familyMenu(dice: Dice): OvenMenu {
  const { meats, sides } = dice.pick(OCCASIONS);
  const dishes = [resized(dice, MEATS[dice.pick(meats)])];
  if (dice.chance(0.2)) {
    dishes.push(resized(dice, dice.pick(EXTRA_MEATS)));
  }
  for (const name of Object.keys(SIDES) as (keyof typeof SIDES)[]) {
    if (dice.chance(sides[name] ?? 0)) {
      dishes.push(SIDES[name]);
    }
  }
  return dishes.length < 3
    ? familyMenu(dice)
    : { ovens: dice.pick(KITCHENS), dishes };
}

/** A family menu, grown or cut to `size` dishes. */
export function feastMenu(dice: Dice, size: number): OvenMenu {
  const { ovens, dishes } = familyMenu(dice);
  while (dishes.length < size) {
    const unused = Object.values(SIDES).filter(side => !dishes.includes(side));
    dishes.push(
      dice.chance(0.1)
        ? resized(dice, dice.pick(EXTRA_MEATS))
        : dice.pick(unused.length > 0 ? unused : Object.values(SIDES)),
    );
  }
  return { ovens, dishes: dishes.slice(0, size) };
}

function oddDish(dice: Dice, largestRoom: number): OvenDish {
  const isMeat = dice.chance(0.3);
  const tempC = dice.between(150, 230, dice.pick([1, 5, 5, 10]));
  return {
    isMeat,
    cookMin: dice.between(1, isMeat ? 200 : 70),
    tempC,
    minTempC: tempC - dice.between(0, 40),
    maxTempC: Math.min(250, tempC + dice.between(0, 40)),
    space: dice.between(1, dice.chance(0.2) ? largestRoom : 2),
    restMin: dice.chance(isMeat ? 0.9 : 0.2) ? dice.between(1, 45) : 0,
    maxWaitMin: dice.between(0, 45),
  };
}

/** Figures as a cook might type them: any minutes, any temperature, any oven. */
export function oddMenu(dice: Dice, size: number): OvenMenu {
  const ovens = Array.from({ length: dice.between(1, 2) }, () =>
    dice.between(2, 8),
  );
  return {
    ovens,
    dishes: Array.from({ length: size }, () =>
      oddDish(dice, Math.max(...ovens)),
    ),
  };
}

/**
 * The menu as it stands `timeLeftMin` before serving, for a cook who has followed
 * the plan, but put each dish in `lateMin()` late. Dishes that are out are left off.
 */
export function partWayThrough(
  menu: OvenMenu,
  plan: OvenPlan,
  timeLeftMin: number,
  lateMin = () => 0,
): OvenMenu {
  const dishes = menu.dishes.flatMap((dish, i) => {
    const { oven, tempC, waitMin, cookMin } = plan.placements[i]!;
    const startMin = dish.restMin + waitMin + cookMin - lateMin();
    if (startMin < timeLeftMin) {
      return [dish];
    }
    const isOut = startMin - cookMin >= timeLeftMin;
    return isOut ? [] : [{ ...dish, alreadyIn: { oven, tempC, startMin } }];
  });
  return { ovens: menu.ovens, dishes, timeLeftMin };
}

/** The menu for a cook with no plan: some dishes are in, whether or not they go together. */
export function begunAnyhow(dice: Dice, { ovens, dishes }: OvenMenu): OvenMenu {
  const timeLeftMin = dice.between(-10, 150);
  const putIn = (dish: OvenDish) => ({
    ...dish,
    alreadyIn: {
      oven: dice.between(0, ovens.length - 1),
      tempC: dish.tempC,
      startMin: timeLeftMin + dice.between(0, dish.cookMin + 10),
    },
  });
  return {
    ovens,
    timeLeftMin,
    dishes: dishes.map(dish =>
      dice.chance(dish.isMeat ? 0.7 : 0.25) ? putIn(dish) : dish,
    ),
  };
}

/** The same seed always gives the same menus. */
export function generateMenus(
  seed: number,
  count: number,
  generate: (dice: Dice) => OvenMenu,
) {
  const dice = seededDice(seed);
  return Array.from({ length: count }, () => generate(dice));
}
