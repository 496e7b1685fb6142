import { HOUR } from '../../../core/time';
import { launchNotifier } from '../../../test/native/launchNotifier';

const ID = 'plan/dish/start_cook#snooze';
const at = Date.now() + HOUR;
const text = {
  title: 'Mac & <cheese> in',
  body: '190°C\nfor 20 min',
  buttons: 'step',
};

const lastScheduled = native => {
  const [notification, trigger] =
    native.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
};
const notifee = () => require('@notifee/react-native');

describe('on Android', () => {
  test('sets an alarm clock, on a channel that sounds', async () => {
    const { notifier, native } = launchNotifier('android');

    await notifier.schedule(ID, at, text);

    const { notification, trigger } = lastScheduled(native);
    expect(notification.id).toBe(ID);
    expect(trigger).toMatchObject({
      timestamp: at,
      alarmManager: { type: notifee().AlarmType.SET_ALARM_CLOCK },
    });
    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id: notification.android.channelId,
      sound: 'default',
      importance: notifee().AndroidImportance.HIGH,
    });
  });

  test('sets inexact alarms only while exact ones are denied', async () => {
    const { notifier, native } = launchNotifier('android');
    const alarmTypeWhen = async alarm => {
      native.settings.android.alarm = alarm;
      await notifier.schedule(ID, at, text);
      return lastScheduled(native).trigger.alarmManager.type;
    };

    expect(await alarmTypeWhen(0)).toBe(
      notifee().AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    );
    expect(await alarmTypeWhen(1)).toBe(notifee().AlarmType.SET_ALARM_CLOCK);
  });

  test('escapes the text, which is read as HTML', async () => {
    const { notifier, native } = launchNotifier('android');

    await notifier.schedule(ID, at, text);

    expect(lastScheduled(native).notification).toMatchObject({
      title: 'Mac &amp; &lt;cheese&gt; in',
      body: '190°C<br>for 20 min',
      android: { style: { text: '190°C<br>for 20 min' } },
    });
  });

  test('takes an alert with no body', async () => {
    const { notifier, native } = launchNotifier('android');

    await notifier.schedule(ID, at, { ...text, body: '' });

    expect(lastScheduled(native).notification.android.style).toBeUndefined();
  });

  test('a tap opens the app, and a watch mirrors the alert', async () => {
    const { notifier, native } = launchNotifier('android');

    await notifier.schedule(ID, at, text);

    expect(lastScheduled(native).notification.android).toMatchObject({
      pressAction: { id: 'default', launchActivity: 'default' },
      localOnly: false,
      ongoing: false,
    });
  });

  test.each([
    [
      'step',
      [
        ['Done', 'done'],
        ['Snooze', 'snooze'],
      ],
    ],
    [
      'ready_check',
      [
        ["It's out", 'done'],
        ['Snooze', 'snooze'],
      ],
    ],
    ['none', []],
  ])('the buttons for %s leave the app closed', async (buttons, expected) => {
    const { notifier, native } = launchNotifier('android');

    await notifier.schedule(ID, at, { ...text, buttons });

    expect(lastScheduled(native).notification.android.actions ?? []).toEqual(
      expected.map(([title, id]) => ({ title, pressAction: { id } })),
    );
  });
});

describe('on iOS', () => {
  test('sounds, is time-sensitive and leaves the text alone', async () => {
    const { notifier, native } = launchNotifier('ios');

    await notifier.schedule(ID, at, text);

    expect(lastScheduled(native)).toMatchObject({
      trigger: { timestamp: at },
      notification: {
        id: ID,
        title: text.title,
        body: text.body,
        ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
      },
    });
  });

  test('the buttons work while locked, and leave the app closed', async () => {
    const { notifier, native } = launchNotifier('ios');

    await notifier.schedule(ID, at, { ...text, buttons: 'ready_check' });

    const { categoryId } = lastScheduled(native).notification.ios;
    const [categories] = native.setNotificationCategories.mock.lastCall;
    // Neither `foreground` nor `authenticationRequired` may be set.
    expect(categories.find(({ id }) => id === categoryId).actions).toEqual([
      { id: 'done', title: "It's out" },
      { id: 'snooze', title: 'Snooze' },
    ]);
  });
});

test('makes the channel once for a run of alerts, and again only if that failed', async () => {
  const { notifier, native } = launchNotifier('android');
  native.createChannel.mockRejectedValueOnce(new Error('busy'));
  await expect(notifier.schedule(ID, at, text)).rejects.toThrow('busy');

  for (let step = 0; step < 64; step += 1) {
    await notifier.schedule(`step/${step}`, at, text);
  }

  expect(native.createChannel).toHaveBeenCalledTimes(2);
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(64);
});

test('a time in the past rejects, where Notifee would throw at once', async () => {
  const { notifier } = launchNotifier('ios');

  await expect(notifier.schedule(ID, at - 2 * HOUR, text)).rejects.toThrow(
    'must be in the future',
  );
});

test('lists and cancels what is still to come, never what is on show', async () => {
  const { notifier, native } = launchNotifier('ios');
  native.getTriggerNotificationIds.mockResolvedValue([ID]);

  expect(await notifier.scheduledIds()).toEqual([ID]);
  await notifier.cancel(ID);
  await notifier.cancelAll();

  expect(native.cancelTriggerNotification).toHaveBeenCalledWith(ID);
  expect(native.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
});
