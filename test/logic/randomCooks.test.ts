import fc from 'fast-check';
import assert from 'node:assert/strict';
import { agenda, openSteps } from '../../core/cooking/agenda';
import { sortOven } from '../../core/oven/sortOven';
import { saveDish } from '../../core/plans/editDishes';
import { setServingTime } from '../../core/plans/planDetails';
import { dishSchema } from '../../core/records/dish';
import { MINUTE } from '../../core/time';
import { undoLastChange } from '../../store/actions/changeMeal';
import {
  completeSteps,
  giveLonger,
  shiftSchedule,
  skipSteps,
  snoozeSteps,
} from '../../store/actions/cookingActions';
import { at, CHICKEN, mealOf } from '../kitchen';
import { cooking } from '../phone';

const COOKS = Number(process.env.COOKS ?? 100);

const sorted = (dishes, plan = {}) =>
  sortOven(mealOf(dishes, plan), [], null).meal;

const MENUS = [
  mealOf([CHICKEN]),
  mealOf(['chicken', 'roastPotatoes', 'peas']),
  mealOf([
    {
      ...CHICKEN,
      meatType: 'turkey',
      weightKg: 12,
      basteEveryMin: 5,
      foilOffBeforeEndMin: 30,
    },
  ]),
  sorted(['beef', 'roastPotatoes', 'yorkshires']),
  sorted([
    'turkey',
    'roastPotatoes',
    'parsnips',
    'stuffing',
    'pigsInBlankets',
    'gravy',
  ]),
  sorted(['lamb', 'chicken', 'dauphinoise', 'yorkshires'], { ovens: [4, 2] }),
];

const pick = (items, index) => items[index % items.length];
const between = (min, max) => fc.integer({ min, max });

const cookingSteps = phone =>
  openSteps(phone.schedule).filter(step => step.kind !== 'serve');

const onStep =
  action =>
  (phone, { which, amount }) => {
    const step = pick(cookingSteps(phone), which);
    return step && phone.run(action(step, amount));
  };

const onDish =
  change =>
  (phone, { which, amount }) =>
    phone.edit(meal => {
      const dish = { ...pick(meal.dishes, which), ...change(amount) };
      return dishSchema.safeParse(dish).success ? saveDish(meal, dish) : meal;
    });

async function answerNextCall(phone, { amount }) {
  const now = phone.services.clock.now();
  const [call] = agenda(phone.schedule, now);
  await phone.moveTo(Math.max(now, call.at + ((amount % 25) - 8) * MINUTE));
  const ids = call.steps
    .filter(step => step.kind !== 'serve')
    .map(step => step.id);
  await phone.run(completeSteps(ids, amount % 3 ? 'just_now' : 'on_time'));
}

const MOVES = {
  answerNextCall,
  wait: (phone, { amount }) =>
    phone.moveTo(phone.services.clock.now() + amount * 20000),
  doneOutOfTurn: onStep(step => completeSteps([step.id], 'just_now')),
  skip: onStep(step => skipSteps([step.id])),
  snooze: onStep(step => snoozeSteps([step.id])),
  needsLonger: (phone, { which }) =>
    phone.run(
      giveLonger(
        pick(
          cookingSteps(phone).filter(step => step.kind === 'remove_rest'),
          which,
        )?.id,
        10,
      ),
    ),
  undo: phone => phone.run(undoLastChange()),
  runLate: (phone, { amount }) =>
    phone.run(shiftSchedule(phone.planId, 1 + (amount % 40))),
  weigh: onDish(amount => ({ weightKg: (3 + amount) / 10 })),
  rest: onDish(amount => ({ restMin: amount % 91 })),
  switchAppliance: onDish(amount => ({
    appliance: pick(['conventional', 'fan', 'air_fryer', 'hob'], amount),
  })),
  moveDinner: (phone, { amount }) =>
    phone.edit(meal =>
      setServingTime(
        meal,
        phone.schedule.serveAt + ((amount % 25) - 12) * 5 * MINUTE,
      ),
    ),
  restart: phone => phone.restart(),
};

const anyMove = fc.record({
  name: fc.oneof(
    fc.constant('answerNextCall'),
    fc.constantFrom(...Object.keys(MOVES)),
  ),
  which: between(0, 11),
  amount: between(0, 117),
});

const doneTimes = ({ steps }) =>
  new Map(
    steps.filter(step => step.state === 'done').map(step => [step.id, step.at]),
  );

/** Minute by minute, with the first five of a turn-up at the lower temperature. */
function heatGiven({ dish, tempC, startAt, endAt, ridesTurnUp }, turnUp) {
  const fanBonus = ['fan', 'air_fryer'].includes(dish.appliance) ? 20 : 0;
  const hotFrom = ridesTurnUp
    ? Math.min(endAt, Math.max(startAt, turnUp.at + 5 * MINUTE))
    : endAt;
  return (
    ((hotFrom - startAt) * (tempC + fanBonus) +
      (endAt - hotFrom) * ((turnUp?.tempC ?? 0) + fanBonus)) /
    MINUTE
  );
}

function checkDishes({ meal, dishes, steps, checks, turnUp, serveAt }) {
  const wasSkipped = (timed, kind) =>
    steps.some(
      step =>
        step.timed === timed && step.kind === kind && step.state === 'skipped',
    );
  assert.equal(
    serveAt,
    Date.parse(meal.plan.servingAt) + meal.plan.lateOffsetMin * MINUTE,
    'lateness is recorded',
  );
  for (const timed of dishes.filter(
    each => each.stage !== 'out' && !wasSkipped(each, 'start_cook'),
  )) {
    const { dish, recipe, startAt, endAt } = timed;
    const minutesIn = (endAt - startAt) / MINUTE;
    const isMeat = dish.category === 'meat';
    assert(
      timed.tempC === null ||
        heatGiven(timed, turnUp) >= recipe.cookMin * recipe.tempC,
      `${dish.name} gets its heat`,
    );
    assert(
      (timed.tempC !== null && !isMeat) || minutesIn >= recipe.cookMin,
      `${dish.name} gets its time`,
    );
    assert(
      !(
        isMeat &&
        turnUp?.oven === timed.oven &&
        startAt < turnUp.plannedAt &&
        turnUp.plannedAt < endAt
      ),
      'no turn-up with meat in',
    );

    const check = checks.find(
      step => step.timed === timed && step.kind === 'remove_rest',
    );
    const needsCheck =
      timed.stage === 'in' &&
      (endAt - timed.readyAt >= 5 * MINUTE || wasSkipped(timed, 'remove_rest'));
    assert.equal(
      check?.at,
      needsCheck ? timed.readyAt : undefined,
      `${dish.name} has its ready check`,
    );
    assert(
      timed.ridesTurnUp || timed.readyAt === startAt + timed.cookMin * MINUTE,
      `${dish.name} is ready after its time`,
    );
  }
}

function callsToCome({ steps, checks }, now) {
  const open = [...checks, ...steps.filter(step => step.state === 'pending')];
  const calls = new Set(
    open.flatMap(step =>
      [step.at, Math.max(step.at, step.snoozedUntil)].map(
        time => `${time} ${step.id}`,
      ),
    ),
  );
  return [...calls]
    .map(call => parseInt(call, 10))
    .filter(time => time > now)
    .sort((a, b) => a - b);
}

test(
  `${COOKS} random cooks keep every promise`,
  async () => {
    const property = fc.asyncProperty(
      between(0, MENUS.length - 1),
      fc.array(anyMove, { maxLength: 30, size: 'max' }),
      async (menu, moves) => {
        const phone = await cooking(MENUS[menu], { now: at('11:00') });
        for (const move of moves) {
          const before = phone.schedule;
          await MOVES[move.name](phone, move);
          const { schedule } = phone;

          const nowDone = doneTimes(schedule);
          for (const [id, time] of doneTimes(before)) {
            assert(
              nowDone.get(id) === time ||
                (move.name === 'undo' && !nowDone.has(id)),
              'done steps never move',
            );
          }
          checkDishes(schedule);

          // Time passing alone uses alerts up. Any change, or a restart, fills the 60 again.
          const scheduled = phone.centre.scheduled.map(alert => alert.at);
          const places = schedule === before ? scheduled.length : 60;
          expect(scheduled).toEqual(
            callsToCome(schedule, phone.services.clock.now()).slice(0, places),
          );
        }
      },
    );
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 2027),
      numRuns: COOKS,
    });
  },
  COOKS * 1000,
);
