import { mealOf } from '../../test/kitchen';
import { renderPlan, sees, seesNo, tap, type } from '../../test/renderApp';

test("a search narrows the library, or leads to a dish of the cook's own", async () => {
  await renderPlan(mealOf([]));
  await tap('Add dish');
  type('Search dishes', 'sauce');
  sees('Gravy', 'Bread sauce');
  seesNo('Chicken');

  type('Search dishes', 'trifle');
  await tap('A dish of your own', 'Save dish');
  sees('Enter a cooking time, or a meat and its weight.');
  type('Cooking time', '5');
  await tap('Save dish');
  sees('Trifle', 'Oven · 200°C · 5 min');
});

test('sides are added with one tap each', async () => {
  await renderPlan(mealOf([]));
  await tap('Add dish', 'Add Peas', 'Add Gravy');
  sees('10 min on the hob · in this plan');
  await tap('Back');
  sees('2 dishes');
});
