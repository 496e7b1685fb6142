import { openSteps } from '../core/cooking/agenda';
import { sampleId } from '../dev/sampleMeals';
import { createFakeCloud } from '../dev/standIns/fakeCloud';
import { emptyAlertCentre } from '../dev/standIns/fakeNotifier';
import { createStandIns } from '../dev/standIns/standIns';
import { changeMeal } from '../store/actions/changeMeal';
import { completeSteps, startCooking } from '../store/actions/cookingActions';
import { addPlan } from '../store/actions/planActions';
import { createStore } from '../store/createStore';
import { selectCookingSchedule, selectMeals } from '../store/selectors';
import { at, hhmm, mealOf, titleOf } from './kitchen';

/** Lets every save, rebuild and sync that is under way finish. */
export const settled = () => new Promise(resolve => setImmediate(resolve));

const never = () => new Promise(() => {});

function memoryStorage(disk) {
  return {
    writes: [],
    readAll: async () => Object.fromEntries(disk),
    async setMany(entries) {
      this.writes.push(Object.keys(entries));
      Object.entries(entries).forEach(([key, value]) => disk.set(key, value));
    },
  };
}

/** The real store on stand-ins. Its disk, alerts and clock outlive a restart. */
export class Phone {
  disk = new Map();
  centre = emptyAlertCentre();
  locale = { uses24Hour: true, tempUnit: 'C', weightUnit: 'kg' };

  constructor({ now = at('09:00'), cloud = createFakeCloud() } = {}) {
    this.launchAt = now;
    this.cloud = cloud;
  }

  /** Starts the app without waiting for it to load. `prepare` may tamper with its services. */
  launch(prepare = _services => {}) {
    const { launchAt, locale } = this;
    this.services = {
      ...createStandIns(() => launchAt, this.centre, this.cloud),
      newId: sampleId,
      storage: memoryStorage(this.disk),
      locale: {
        uses24Hour: () => locale.uses24Hour,
        units: () => ({
          tempUnit: locale.tempUnit,
          weightUnit: locale.weightUnit,
        }),
      },
    };
    prepare(this.services);
    this.store = createStore(this.services);
    return this;
  }

  /** Whatever the old process was still doing never happens. */
  kill() {
    const { clock, storage, notifier, syncStore } = this.services;
    this.launchAt = clock.now();
    Object.assign(storage, { setMany: never });
    Object.assign(notifier, {
      schedule: never,
      cancel: never,
      cancelAll: never,
    });
    Object.assign(syncStore, { push: never, pull: never });
    return this;
  }

  async open(prepare) {
    this.launch(prepare);
    await settled();
    return this;
  }

  restart(prepare) {
    return this.kill().open(prepare);
  }

  async run(action) {
    const result = this.store.dispatch(action);
    await settled();
    return result;
  }

  async moveTo(time) {
    this.services.clock.moveTo(typeof time === 'string' ? at(time) : time);
    await settled();
  }

  add(meal) {
    return this.run(addPlan(() => meal));
  }

  get state() {
    return this.store.getState();
  }

  get meals() {
    return selectMeals(this.state);
  }

  /** Of the plan being cooked, as are the rest below. */
  get schedule() {
    return selectCookingSchedule(this.state);
  }

  get planId() {
    return this.schedule.meal.plan.id;
  }

  get alerts() {
    return this.centre.scheduled.map(
      alert => `${hhmm(alert.at)} ${alert.text.title}`,
    );
  }

  edit(change) {
    return this.run(changeMeal(this.planId, change));
  }

  step(title) {
    return openSteps(this.schedule).find(
      step => titleOf(step, this.schedule) === title,
    );
  }

  async done(time, title, when = 'just_now') {
    await this.moveTo(time);
    await this.run(completeSteps([this.step(title).id], when));
  }
}

export async function cooking(dishesOrMeal, options) {
  const phone = await new Phone(options).open();
  const planId = await phone.add(
    Array.isArray(dishesOrMeal) ? mealOf(dishesOrMeal) : dishesOrMeal,
  );
  await phone.run(startCooking(planId));
  return phone;
}
