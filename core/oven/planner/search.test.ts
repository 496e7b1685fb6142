import fc from 'fast-check';
import { checkOvenPlan } from '../../../dev/oven/checkOvenPlan';
import { seededDice } from '../../../dev/oven/dice';
import {
  begunAnyhow,
  familyMenu,
  feastMenu,
  generateMenus,
  oddMenu,
  partWayThrough,
} from '../../../dev/oven/generateMenus';
import { loadOvenCases } from '../../../dev/oven/ovenCases';
import { planOvens, QUICK_STEPS } from './planOvens';

const total = (items, figure) =>
  items.reduce((sum, item) => sum + item[figure], 0);

test('the stored menus get plans that work, within 2% of the best known cost and half the waiting of the peer', () => {
  const cases = loadOvenCases();
  const plans = cases.map(({ menu }) => planOvens(menu));
  expect(cases.flatMap(({ menu }, i) => checkOvenPlan(menu, plans[i]))).toEqual(
    [],
  );
  expect(total(plans, 'cost')).toBeLessThanOrEqual(
    total(cases, 'bestKnownCost') * 1.02,
  );
  const placements = plans.flatMap(plan => plan.placements);
  expect(total(placements, 'waitMin')).toBeLessThanOrEqual(
    total(cases, 'peerWaitMin') / 2,
  );
});

const smallOddMenu = dice => oddMenu(dice, dice.between(1, 8));

function runningLate(dice, menu) {
  const plan = planOvens(menu, 0);
  return partWayThrough(menu, plan, dice.between(0, 120), () =>
    dice.between(0, 10),
  );
}

test.each([
  ['family menus', 30, familyMenu],
  ['odd figures', 60, smallOddMenu],
  ['a cook running late', 40, dice => runningLate(dice, familyMenu(dice))],
  ['dishes put in anyhow', 40, dice => begunAnyhow(dice, smallOddMenu(dice))],
  ['100 dishes', 2, dice => feastMenu(dice, 100)],
  ['100 odd dishes', 2, dice => oddMenu(dice, 100)],
  [
    '100 dishes, some already in',
    1,
    dice => begunAnyhow(dice, feastMenu(dice, 100)),
  ],
])('every plan works for %s', (_, numRuns, generate) => {
  fc.assert(
    fc.property(fc.noBias(fc.nat()), seed => {
      const menu = generate(seededDice(seed));
      expect(checkOvenPlan(menu, planOvens(menu, QUICK_STEPS))).toEqual([]);
    }),
    { seed: 1, numRuns, endOnFailure: true },
  );
});

test('the first sweep ends in a plan, however low the cap', () => {
  for (const menu of generateMenus(2, 60, dice => oddMenu(dice, 14))) {
    expect(checkOvenPlan(menu, planOvens(menu, 0))).toEqual([]);
  }
});

test('the same menu gives the same plan, and is left as it was', () => {
  const menu = feastMenu(seededDice(3), 12);
  const before = JSON.stringify(menu);
  expect(planOvens(menu, QUICK_STEPS)).toEqual(
    planOvens(JSON.parse(before), QUICK_STEPS),
  );
  expect(JSON.stringify(menu)).toBe(before);
});
