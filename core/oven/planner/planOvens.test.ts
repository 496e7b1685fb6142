import { checkOvenPlan } from '../../../dev/oven/checkOvenPlan';
import { MEATS, SIDES } from '../../../dev/oven/larder';
import { planOvens } from './planOvens';

const { beef, chicken, turkey } = MEATS;
const { potatoes, yorkshires, parsnips, stuffing } = SIDES;

const only = (tempC, cookMin, more = {}) => ({
  ...parsnips,
  cookMin,
  tempC,
  minTempC: tempC,
  maxTempC: tempC,
  ...more,
});
const inSince = (dish, startMin, tempC = dish.tempC) => ({
  ...dish,
  alreadyIn: { oven: 0, tempC, startMin },
});

function checkedPlan(ovens, dishes, timeLeftMin = undefined) {
  const menu = { ovens, dishes, timeLeftMin };
  const plan = planOvens(menu);
  expect(checkOvenPlan(menu, plan)).toEqual([]);
  return plan;
}

describe('before cooking', () => {
  test('no dishes give an empty plan', () => {
    expect(checkedPlan([4], [])).toEqual({
      placements: [],
      turnUp: null,
      delayMin: 0,
      cost: 0,
    });
  });

  test('a dish too big for any oven gives no plan', () => {
    expect(planOvens({ ovens: [2, 2], dishes: [turkey] })).toBeNull();
  });

  test('the beef comes out, the oven goes up and the potatoes stay in', () => {
    expect(checkedPlan([4], [beef, potatoes, yorkshires])).toEqual({
      placements: [
        { oven: 0, waitMin: 5, tempC: 180, cookMin: 90 },
        { oven: 0, waitMin: 0, tempC: 180, cookMin: 55 },
        { oven: 0, waitMin: 0, tempC: 220, cookMin: 20 },
      ],
      turnUp: { oven: 0, tempC: 220, beforeServingMin: 25 },
      delayMin: 0,
      cost: 15,
    });
  });

  test('odd minutes are kept to the minute', () => {
    const plan = checkedPlan(
      [4],
      [
        { ...beef, cookMin: 47, restMin: 12 },
        potatoes,
        { ...yorkshires, cookMin: 22 },
      ],
    );
    expect(plan.turnUp.beforeServingMin).toBe(27);
    expect(plan.placements[0]).toMatchObject({ waitMin: 15, cookMin: 47 });
  });

  test('an empty oven changes temperature without a turn-up', () => {
    const plan = checkedPlan([4], [only(150, 10), only(220, 60)]);
    expect(plan.placements.map(each => each.waitMin)).toEqual([0, 15]);
    expect(plan.turnUp).toBeNull();
  });

  test('a meat drops to a cooler meat in its oven, for longer', () => {
    expect(checkedPlan([4], [chicken, beef]).placements[0]).toMatchObject({
      tempC: 180,
      cookMin: 105,
    });
  });

  test('a meat never drops for a side dish', () => {
    expect(checkedPlan([4], [chicken, only(180, 60)]).placements[0].tempC).toBe(
      190,
    );
  });

  test('ties go to the first oven and to round tens', () => {
    expect(
      checkedPlan([4, 4], [parsnips, stuffing]).placements.map(
        each => each.oven,
      ),
    ).toEqual([0, 0]);
    const either = [175, 185].map(tempC => ({ ...stuffing, tempC }));
    expect(checkedPlan([4], either).placements.map(each => each.tempC)).toEqual(
      [180, 180],
    );
  });

  test('a little more cost is paid to keep every wait within 240 minutes', () => {
    const slow = only(180, 245, { space: 2, maxWaitMin: 230 });
    const plan = checkedPlan(
      [2],
      [slow, { ...slow, cookMin: 240, maxWaitMin: 240 }],
    );
    expect(plan.placements.map(each => each.waitMin)).toEqual([240, 0]);
  });
});

describe('while cooking', () => {
  test('a dish already in comes out as soon as it is done', () => {
    expect(
      checkedPlan([4], [inSince(beef, 123)], 60).placements[0].waitMin,
    ).toBe(10);
  });

  test('dinner waits for a dish that went in late', () => {
    expect(checkedPlan([4], [inSince(beef, 98)], 60).delayMin).toBe(15);
  });

  test('a cold oven is given time to preheat', () => {
    expect(checkedPlan([4], [stuffing], 40).delayMin).toBe(0);
    expect(checkedPlan([4], [stuffing], 39).delayMin).toBe(5);
  });

  test('potatoes already in ride the turn-up to keep dinner on time', () => {
    const plan = checkedPlan(
      [4],
      [inSince(beef, 115), inSince(potatoes, 55, 180), yorkshires],
      40,
    );
    expect(plan).toMatchObject({
      delayMin: 0,
      turnUp: { tempC: 220, beforeServingMin: 25 },
    });
  });

  test('the rest wait for dishes already in that clash and crowd', () => {
    const plan = checkedPlan(
      [4],
      [inSince(beef, 110), inSince(turkey, 230), only(190, 20)],
      60,
    );
    expect(plan.delayMin).toBe(5);
  });
});
