import { CHICKEN, mealOf } from '../../test/kitchen';
import { renderApp, sees, tap, type } from '../../test/renderApp';

test('a rule can be overridden and reset', async () => {
  await renderApp([mealOf([CHICKEN])]);
  await tap('Settings', 'Cooking rules', 'Chicken');
  type('For each 500 g', '0');
  await tap('Save rule');
  sees('Enter a whole number from 1 to 120 minutes.');
  type('For each 500 g', '25');
  await tap('Save rule', 'Back', 'Back', 'Sunday dinner');
  sees('Oven · 190°C · 95 min');

  await tap(
    'Back',
    'Settings',
    'Cooking rules',
    'Chicken · your own',
    'Reset',
    'Back',
    'Back',
    'Sunday dinner',
  );
  sees('Oven · 190°C · 80 min');
});
