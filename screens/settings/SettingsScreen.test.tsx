import { act, screen } from '@testing-library/react-native';
import { writeBackup } from '../../core/backup/writeBackup';
import { version } from '../../package.json';
import { backupOf, CHICKEN, mealOf } from '../../test/kitchen';
import { cooking, Phone, settled } from '../../test/phone';
import { renderApp, sees, seesNo, tap } from '../../test/renderApp';

test('units apply to a plan, and saving in pounds leaves its time alone', async () => {
  await renderApp([mealOf([CHICKEN])]);
  await tap('Settings');
  sees(`Version ${version}`);
  await tap(
    '°F',
    'lb',
    'Gas marks',
    'Back',
    'Sunday dinner',
    'Chicken, 3 lb 5 oz',
    'Save dish',
  );
  sees('Oven · 375°F (gas 5) · 80 min');
});

test('the sample is spoken at the chosen rate', async () => {
  const phone = await renderApp();
  await tap('Settings', 'Voice rate: more', 'Hear a sample');
  expect(phone.services.speaker.lines).toMatchObject([{ rate: 1.25 }]);
});

test('a refusal shows as sync paused, until the cloud takes the queue', async () => {
  const { services } = await renderApp([mealOf([CHICKEN])]);
  services.syncStore.conditions.refuse = true;
  await tap('Settings', 'Cloud sync');
  sees('Sync paused.', /2 changes waiting/);
  await act(() => {
    services.syncStore.setConditions({ refuse: false });
    return settled();
  });
  sees(/Up to date/);
  seesNo('Sync paused.');
});

test("Android's sync says plainly that it isn't live", async () => {
  await renderApp(
    [],
    new Phone(),
    ({ syncStore }) => (syncStore.reach = 'new_phone'),
  );
  await tap('Settings');
  sees(/Plans follow your Google account to a new phone/);
});

test('a huge file is refused before it is read', async () => {
  const phone = await renderApp();
  const readText = jest.fn();
  phone.services.filePicker.pick.mockResolvedValue({
    sizeBytes: 2e9,
    readText,
  });
  await tap('Settings', 'Restore');
  sees("This backup file can't be read", /over 50 MB/);
  expect(readText).not.toHaveBeenCalled();
});

test('Replace all asks first while a cook is under way', async () => {
  const phone = await cooking([CHICKEN]);
  await renderApp([], phone.kill());
  phone.services.filePicker.pick.mockResolvedValue({
    sizeBytes: 1,
    readText: async () => writeBackup(backupOf(phone.meals), false),
  });
  await tap('Settings', 'Restore');
  await screen.findByText('Restore this backup?');
  await tap('Replace all');
  sees(/^You are still cooking/);
  expect(phone.alerts).toHaveLength(4);
  await tap('Replace all', 'Back');
  sees('Left cooking, so alerts are off.');
  expect(phone.alerts).toEqual([]);
});
