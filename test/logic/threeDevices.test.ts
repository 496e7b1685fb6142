import fc from 'fast-check';
import { merge, replaceAll } from '../../core/backup/restore';
import { range } from '../../core/collections';
import { changeDish, removeDish } from '../../core/plans/editDishes';
import { HOUR, MINUTE } from '../../core/time';
import { createFakeCloud } from '../../dev/standIns/fakeCloud';
import { changeLedger } from '../../store/actions/changeLedger';
import { changeMeal } from '../../store/actions/changeMeal';
import {
  leaveCooking,
  shiftSchedule,
  startCooking,
} from '../../store/actions/cookingActions';
import { deletePlan } from '../../store/actions/planActions';
import { changeSettings } from '../../store/actions/settingsActions';
import { setSync } from '../../store/actions/syncActions';
import { selectCookingPlanId, selectSettings } from '../../store/selectors';
import { at, backupOf, CHICKEN, mealOf } from '../kitchen';
import { Phone, settled } from '../phone';

const idsOf = meals => meals.map(meal => meal.plan.id);

/** `story` holds what the cook has done, to judge the devices against. */
function restore(how) {
  return (device, story) => {
    const restoredIds = idsOf(story.backup.meals);
    restoredIds.forEach(id => story.broughtBack.add(id));
    if (how === replaceAll) {
      story.cooks.delete(device);
      idsOf(device.meals)
        .filter(id => !restoredIds.includes(id))
        .forEach(id => story.deleted.add(id));
    }
    return device.run(
      changeLedger((ledger, { now }) => how(ledger, story.backup, now)),
    );
  };
}

const onPlan = act => (device, story, amount) => {
  const meal = device.meals[amount % device.meals.length];
  return meal && device.run(act(meal.plan.id, amount, story, device));
};

const MOVES = {
  create: async (device, story) =>
    story.created.add(
      await device.add(
        mealOf([CHICKEN, 'peas'], { servingAt: '2027-06-01T18:00:00Z' }),
      ),
    ),
  editPlan: onPlan((id, amount) => shiftSchedule(id, amount + 1)),
  editDish: onPlan((id, amount) =>
    changeMeal(id, meal =>
      changeDish(meal, meal.dishes[0]?.id, { extraMin: amount }),
    ),
  ),
  deleteDish: onPlan(id =>
    changeMeal(id, meal => removeDish(meal, meal.dishes[1]?.id)),
  ),
  deletePlan: onPlan((id, _, story, device) => {
    story.deleted.add(id);
    if (story.cooks.get(device) === id) {
      story.cooks.delete(device);
    }
    return deletePlan(id);
  }),
  cook: onPlan((id, _, story, device) => {
    story.cooks.set(device, id);
    // A cook under way outlives a deletion made elsewhere.
    story.broughtBack.add(id);
    return startCooking(id);
  }),
  changeSettings: (device, _, amount) =>
    device.run(changeSettings({ voiceRate: 0.5 + amount / 20 })),
  backUp: (device, story) => (story.backup = backupOf(device.meals)),
  replaceAll: restore(replaceAll),
  merge: restore(merge),
  goOffline: device =>
    device.services.syncStore.setConditions({ offline: true }),
  comeOnline: device =>
    device.services.syncStore.setConditions({ offline: false }),
  restart(device) {
    const { conditions } = device.services.syncStore;
    return device.restart(({ syncStore }) =>
      Object.assign(syncStore.conditions, conditions),
    );
  },
};

const anyMove = fc.record({
  name: fc.constantFrom(...Object.keys(MOVES)),
  device: fc.nat(2),
  amount: fc.nat(20),
});
const clocks = fc.array(fc.integer({ min: 0, max: 24 }), {
  minLength: 3,
  maxLength: 3,
});

const contentsOf = device => ({
  meals: Object.fromEntries(device.meals.map(meal => [meal.plan.id, meal])),
  settings: selectSettings(device.state),
});

async function bringTogether(devices) {
  for (const device of devices) {
    await device.run(leaveCooking());
    device.services.syncStore.setConditions({ offline: false });
  }
  for (const device of devices) {
    await device.moveTo(device.services.clock.now() + MINUTE);
  }
}

test('three devices always end the same', async () => {
  const property = fc.asyncProperty(
    clocks,
    fc.array(anyMove, { maxLength: 40, size: 'max' }),
    async (hoursAhead, moves) => {
      const cloud = createFakeCloud();
      const devices = await Promise.all(
        hoursAhead.map(hours =>
          new Phone({ cloud, now: at('09:00') + hours * HOUR }).open(),
        ),
      );
      const story = {
        created: new Set(),
        deleted: new Set(),
        broughtBack: new Set(),
        cooks: new Map(),
        backup: backupOf([]),
      };
      for (const index of range(0, 2)) {
        await devices[index].run(setSync(true));
        await MOVES.create(devices[index], story);
      }

      for (const { name, device, amount } of moves) {
        await MOVES[name](devices[device], story, amount);
        await settled();
        expect(devices.map(each => selectCookingPlanId(each.state))).toEqual(
          devices.map(each => story.cooks.get(each) ?? null),
        );
        expect(devices.map(each => each.alerts.length > 0)).toEqual(
          devices.map(each => story.cooks.has(each)),
        );
      }
      await bringTogether(devices);

      const [first, ...others] = devices.map(contentsOf);
      expect(others).toEqual([first, first]);
      expect(
        [...story.deleted].filter(
          id => id in first.meals && !story.broughtBack.has(id),
        ),
      ).toEqual([]);
      expect(
        [...story.created].filter(
          id => !(id in first.meals) && !story.deleted.has(id),
        ),
      ).toEqual([]);
    },
  );
  await fc.assert(property, {
    seed: 2027,
    numRuns: Number(process.env.STORIES ?? 100),
  });
}, 600000);
