import { CHICKEN, mealOf } from '../../test/kitchen';
import { feeds, resizedJoints, turkeyAdviceMin } from './portions';

const resized = (dishes, guests) =>
  resizedJoints(mealOf(dishes, { guests })).map(({ joint }) => joint.weightKg);

test('the chicken feeds four', () => {
  expect(feeds(CHICKEN)).toBe(4);
  expect(resized([CHICKEN], 4)).toEqual([]);
});

test('more guests get a bigger joint, within what the appliance takes', () => {
  expect(resized([CHICKEN], 8)).toEqual([3]);
  expect(resized([{ ...CHICKEN, appliance: 'air_fryer' }], 8)).toEqual([2.5]);
  expect(resized([CHICKEN], 50)).toEqual([12]);
});

test('two joints share the guests', () => {
  expect(
    resized([CHICKEN, { ...CHICKEN, meatType: 'beef', weightKg: 1 }], 12),
  ).toEqual([2.25, 1.5]);
});

test('a turkey is advised 20 minutes more from 4 kg', () => {
  const turkey = (weightKg, extraMin) =>
    turkeyAdviceMin({ ...CHICKEN, meatType: 'turkey', weightKg, extraMin });
  expect([turkey(3.99, 0), turkey(4, 0), turkey(4, 20)]).toEqual([0, 20, 0]);
});
