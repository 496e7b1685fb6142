import { createStorageModule } from './doubles/asyncStorage';
import { createNotifeeModule } from './doubles/notifee';
import { launch } from './launch';

export function launchNotifier(
  os,
  { osVersion, storage = createStorageModule() } = {},
) {
  const native = createNotifeeModule();
  const reactNative = launch(
    os,
    { NotifeeApiModule: native, RNAsyncStorage: storage },
    osVersion,
  );
  const { createNotifier } = require('../../services/native/alerts/notifier');
  return { notifier: createNotifier(), native, reactNative, storage };
}
