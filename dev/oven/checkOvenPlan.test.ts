import { checkOvenPlan } from './checkOvenPlan';
import { MEATS, SIDES } from './larder';

const [BEEF, POTATOES, YORKSHIRES] = [0, 1, 2];

/** The faults of a roast beef plan that works, after some changes to it. */
function faultsAfter({ menu = {}, plan = {}, dish = {}, placed = {} }) {
  const dishes = [MEATS.beef, SIDES.potatoes, SIDES.yorkshires];
  const placements = [
    { oven: 0, waitMin: 5, tempC: 180, cookMin: 90 },
    { oven: 0, waitMin: 0, tempC: 180, cookMin: 55 },
    { oven: 0, waitMin: 0, tempC: 220, cookMin: 20 },
  ];
  return checkOvenPlan(
    {
      ovens: [4],
      dishes: dishes.map((each, i) => ({ ...each, ...dish[i] })),
      ...menu,
    },
    {
      placements: placements.map((each, i) => ({ ...each, ...placed[i] })),
      turnUp: { oven: 0, tempC: 220, beforeServingMin: 25 },
      delayMin: 0,
      cost: 15,
      ...plan,
    },
  );
}

const beefIn = alreadyIn => ({
  dish: {
    [BEEF]: { alreadyIn: { oven: 0, tempC: 180, startMin: 115, ...alreadyIn } },
  },
});

test('a plan that works has no faults', () => {
  expect(faultsAfter({})).toEqual([]);
  expect(faultsAfter(beefIn({ startMin: 119 }))).toEqual([]);
});

test.each([
  ['does not place each dish', { plan: { placements: [] } }],
  ['does not exist', { placed: { [BEEF]: { oven: 1 } } }],
  ['overfull', { menu: { ovens: [3] } }],
  ['two temperatures', { placed: { [POTATOES]: { tempC: 190 } } }],
  ['outside its range', { dish: { [POTATOES]: { minTempC: 190 } } }],
  ['beyond its range', { dish: { [POTATOES]: { maxTempC: 210 } } }],
  ['short of heat', { placed: { [POTATOES]: { cookMin: 50 } } }],
  ['5 minutes to spare', { placed: { [POTATOES]: { cookMin: 60 } } }],
  ['not in steps of 5', { placed: { [BEEF]: { waitMin: 7 } } }],
  ['has settled', { dish: { [YORKSHIRES]: { restMin: 1 } } }],
  ['inside at the turn-up', { placed: { [BEEF]: { waitMin: 0 } } }],
  ['hotter than its own', { dish: { [BEEF]: { tempC: 175 } } }],
  ['temperature of any meat', { dish: { [BEEF]: { tempC: 185 } } }],
  ['nothing inside', { placed: { [POTATOES]: { waitMin: 25 } } }],
  ['before now', { menu: { timeLeftMin: 110 } }],
  ['has preheated', { menu: { timeLeftMin: 129 } }],
  ['no time limit', { plan: { delayMin: 5 } }],
  ['costs 15, not 10', { plan: { cost: 10 } }],
  ['another oven', beefIn({ oven: 1 })],
  ['another temperature', beefIn({ tempC: 190 })],
  ['before it went in', beefIn({ startMin: 114 })],
  ['after it is done', beefIn({ startMin: 120 })],
])('finds the fault "%s"', (fault, changes) => {
  expect(faultsAfter(changes)).toContainEqual(expect.stringContaining(fault));
});
