import { launchNotifier } from '../../../test/native/launchNotifier';

test.each([
  [-1, 'unasked'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'denied'],
])('iOS status %i is %s', async (status, expected) => {
  const { notifier, native } = launchNotifier('ios');
  native.settings.authorizationStatus = status;

  expect(await notifier.permission()).toBe(expected);
});

test('asks iOS for alerts that sound, and gives the answer', async () => {
  const { notifier, native } = launchNotifier('ios');

  expect(await notifier.requestPermission()).toBe('granted');
  expect(native.requestPermission.mock.lastCall[0]).toMatchObject({
    alert: true,
    sound: true,
    provisional: false,
  });
});

test('Android 13 is unasked until the app has asked, on any launch', async () => {
  const first = launchNotifier('android', { osVersion: 33 });
  first.native.settings.authorizationStatus = 0;
  expect(await first.notifier.permission()).toBe('unasked');
  expect(await first.notifier.requestPermission()).toBe('denied');

  const next = launchNotifier('android', {
    osVersion: 33,
    storage: first.storage,
  });
  next.native.settings.authorizationStatus = 0;
  expect(await next.notifier.permission()).toBe('denied');
});

test('Android 12 has no prompt, so alerts that are off are denied', async () => {
  const { notifier, native } = launchNotifier('android', { osVersion: 32 });
  native.settings.authorizationStatus = 0;

  expect(await notifier.permission()).toBe('denied');
  await notifier.openSettings();
  expect(native.openNotificationSettings).toHaveBeenCalledWith(null);
});

test('a blocked channel is denied, and settings open at that channel', async () => {
  const { notifier, native } = launchNotifier('android');
  native.isChannelBlocked.mockResolvedValue(true);

  expect(await notifier.permission()).toBe('denied');
  await notifier.openSettings();
  expect(native.openNotificationSettings).toHaveBeenCalledWith('cooking');
});

test("iOS opens the app's own page of Settings", async () => {
  const { notifier, reactNative } = launchNotifier('ios');

  await notifier.openSettings();

  expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('exact alarms can be denied on Android, which has a page for them', async () => {
  const { notifier, native } = launchNotifier('android');
  native.settings.android.alarm = 0;

  expect(await notifier.exactAlarmsAllowed()).toBe(false);
  await notifier.openAlarmSettings();
  expect(native.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
});

test('iOS alerts are always exact', async () => {
  expect(await launchNotifier('ios').notifier.exactAlarmsAllowed()).toBe(true);
});
