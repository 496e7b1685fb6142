import { CHICKEN, mealOf } from '../../test/kitchen';
import { renderPlan, sees, tap, type } from '../../test/renderApp';

test("the quick sheet holds a joint to the air fryer's limit", async () => {
  const phone = await renderPlan(
    mealOf([{ ...CHICKEN, appliance: 'air_fryer' }]),
  );
  await tap('Timeline', /^Chicken, 1.5 kg/);
  type('Weight', '3');
  await tap('Save weight');
  sees(/An air fryer takes 2.5 kg at most/);
  expect(phone.meals[0].dishes[0].weightKg).toBe(1.5);
});

test('a clash and too many trays are said in words, for each oven', async () => {
  await renderPlan(mealOf(['turkey', 'roastPotatoes'], { ovens: [4, 2] }));
  await tap('Timeline');
  sees(
    'Oven clash, 17:10–17:15.',
    /Try 195°C/,
    'Main oven',
    'clash · too many trays',
  );
});
