import { launchNotifier } from '../../../test/native/launchNotifier';

const [DISMISSED, PRESS, ACTION_PRESS, DELIVERED] = [0, 1, 2, 3];
const alertId = 'plan/dish/start_cook#snooze';

const detail = id => ({ notification: { id: alertId }, pressAction: { id } });
const settle = () => new Promise(resolve => setTimeout(resolve));

describe.each([
  ['in the foreground', 'app.notifee.notification-event'],
  ['in the background', 'app.notifee.notification-event-background'],
])('%s on iOS', (_where, eventName) => {
  const responsesTo = event => {
    const { notifier, reactNative } = launchNotifier('ios');
    const handler = jest.fn();
    notifier.onResponse(handler);
    reactNative.DeviceEventEmitter.emit(eventName, event);
    return handler.mock.calls.flat();
  };

  test.each([
    ['done', ACTION_PRESS, 'done'],
    ['snooze', ACTION_PRESS, 'snooze'],
    ['open', PRESS, 'default'],
  ])('reports %s', (action, type, id) => {
    expect(responsesTo({ type, detail: detail(id) })).toEqual([
      { alertId, action },
    ]);
  });

  test.each([DELIVERED, DISMISSED])(
    'ignores event %i, which is no press',
    type => {
      expect(responsesTo({ type, detail: detail() })).toEqual([]);
    },
  );
});

describe('with the app closed on Android', () => {
  test('the background task lasts until the handler has finished', async () => {
    const { notifier } = launchNotifier('android');
    const register = jest.spyOn(
      require('@notifee/react-native').default,
      'onBackgroundEvent',
    );
    const saved = [];
    notifier.onResponse(response => settle().then(() => saved.push(response)));
    const [task] = register.mock.lastCall;

    await task({ type: ACTION_PRESS, detail: detail('done') });

    expect(saved).toEqual([{ alertId, action: 'done' }]);
  });

  test.each([
    ['a tap opens', detail('default'), [{ alertId, action: 'open' }]],
    [
      'a tap read from the intent opens',
      { notification: { id: alertId } },
      [{ alertId, action: 'open' }],
    ],
    ["a Snooze isn't reported a second time", detail('snooze'), []],
    ['the home screen reports nothing', null, []],
  ])('at launch, %s', async (_case, initial, expected) => {
    const { notifier, native } = launchNotifier('android');
    native.getInitialNotification.mockResolvedValue(initial);
    const handler = jest.fn();

    notifier.onResponse(handler);
    await settle();

    expect(handler.mock.calls.flat()).toEqual(expected);
  });
});
