import { at, CHICKEN, mealOf, timetable } from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { sortOven } from '../oven/sortOven';
import { openSteps } from './agenda';
import { reopen, skip } from './stepActions';

const skipStep = (phone, title) =>
  phone.edit(() => skip(phone.schedule, [phone.step(title)]));

test('a dish going in settles the steps that led up to it', async () => {
  const phone = await cooking(['chicken']);
  await phone.done('16:25', 'Chicken in');
  expect(timetable(phone.schedule, openSteps(phone.schedule))[0]).toBe(
    '16:55 Baste the chicken',
  );
});

test('a baste shows that the chicken went in', async () => {
  const phone = await cooking(['chicken']);
  await phone.done('16:55', 'Baste the chicken');
  expect(phone.schedule.dishes[0]).toMatchObject({
    stage: 'in',
    startAt: at('16:25'),
  });
});

test('a late turn-up shows that the potatoes are in, and gives them longer', async () => {
  const phone = await cooking(
    sortOven(mealOf(['beef', 'roastPotatoes', 'yorkshires']), [], null).meal,
  );
  await phone.done('17:58', 'Turn the oven up to 220°C');
  expect(phone.schedule.dishes[1]).toMatchObject({
    stage: 'in',
    endAt: at('18:01'),
  });
});

test("skipping a side's start leaves it out, until that is taken back", async () => {
  const phone = await cooking(['redCabbage']);
  const before = phone.alerts;
  await skipStep(phone, 'Red cabbage on');
  expect(phone.alerts).toEqual(['18:00 Serve dinner']);
  await phone.edit(meal => reopen(meal, phone.schedule.steps[1]));
  expect(phone.alerts).toEqual(before.slice(1));
});

test('no skip leaves meat in the oven uncalled', async () => {
  const phone = await cooking([CHICKEN]);
  await skipStep(phone, 'Chicken in');
  await phone.done('16:25', 'Chicken in');
  await skipStep(phone, 'Chicken out');
  expect(phone.alerts).toEqual([
    '17:45 Check the chicken',
    '18:00 Serve dinner',
  ]);
});
