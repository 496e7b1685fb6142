import { z } from 'zod';
import { createStorageModule } from '../../test/native/doubles/asyncStorage';
import { createNotifeeModule } from '../../test/native/doubles/notifee';
import { launch } from '../../test/native/launch';
import { createAndroidPhone } from '../../test/native/syncPhones';

jest.mock('@iternio/react-native-tts', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake() {},
  deactivateKeepAwake() {},
}));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 11, 24) }));
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(0);

// iCloud's native modules are left out, as they are from an Android build.
function launchServices(
  os,
  { phone = createAndroidPhone(), storage = createStorageModule() } = {},
) {
  const alerts = createNotifeeModule();
  launch(os, {
    BlockStoreAndroid: os === 'android' ? phone.blockStore : null,
    NotifeeApiModule: alerts,
    ReactNativeBlobUtil: phone.fileSystem,
    RNAsyncStorage: storage,
    RNBootSplash: {},
    RNDocumentPicker: {},
    RNLocalize: {
      getTemperatureUnit: () => 'celsius',
      uses24HourClock: () => true,
      usesMetricSystem: () => true,
    },
    RNShare: { getConstants: () => ({}) },
  });
  const services = require('./phoneServices').createPhoneServices();
  return { services, alerts, phone, storage };
}

test.each([
  ['ios', 'live', 'IosDateTimePicker'],
  ['android', 'new_phone', 'AndroidDateTimePicker'],
])("%s starts without the other platform's cloud", (os, reach, picker) => {
  const { services } = launchServices(os);

  expect(services.syncStore.reach).toBe(reach);
  expect(services.DateTimePicker.name).toBe(picker);
});

test('new ids are distinct UUIDs', () => {
  const { newId } = launchServices('ios').services;

  expect(z.uuid().parse(newId())).not.toBe(newId());
});

describe('under the real store, on Android', () => {
  const storeOn = ({ services }) =>
    require('../../store/createStore').createStore(services);
  const mealsIn = store =>
    require('../../store/selectors').selectMeals(store.getState());
  const scheduledBy = ({ alerts }) =>
    alerts.createTriggerNotification.mock.calls.map(([alert]) => alert);

  async function planChristmas(app) {
    const { TEMPLATES } = require('../../core/data/templates');
    const { templateMeal } = require('../../core/plans/newMeal');
    const { addPlan } = require('../../store/actions/planActions');
    const store = storeOn(app);
    await settle();
    const planId = store.dispatch(
      addPlan(kitchen => templateMeal(TEMPLATES.christmas, kitchen)),
    );
    return { store, planId };
  }

  test('Done on an alert is saved with the app closed', async () => {
    const app = launchServices('android');
    const { store, planId } = await planChristmas(app);
    store.dispatch(
      require('../../store/actions/cookingActions').startCooking(planId),
    );
    await settle();
    const [notification] = scheduledBy(app);

    const closedApp = launchServices('android', app);
    const { default: notifee, EventType } = require('@notifee/react-native');
    const register = jest.spyOn(notifee, 'onBackgroundEvent');
    storeOn(closedApp);
    const [backgroundTask] = register.mock.lastCall;
    const [{ pressAction }] = notification.android.actions;
    await backgroundTask({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction },
    });

    const reopened = storeOn(launchServices('android', app));
    await settle();
    expect(mealsIn(reopened)[0].steps).toMatchObject([{ state: 'done' }]);
  });

  test('with sync on, a new phone opens on the same plans', async () => {
    const app = launchServices('android');
    const { store } = await planChristmas(app);
    store.dispatch(require('../../store/actions/syncActions').setSync(true));
    await settle();

    const beforeAutoBackup = app.phone.setUpNewPhone({});
    const newStore = storeOn(
      launchServices('android', { phone: beforeAutoBackup }),
    );
    await settle();

    expect(mealsIn(newStore)).toHaveLength(1);
    expect(mealsIn(newStore)).toEqual(mealsIn(store));
  });
});
