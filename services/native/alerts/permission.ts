import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { AlertPermission } from '../../notifier';
import { installNotes } from '../storage';
import { CHANNEL_ID } from './notification';

const ASKED_NOTE = 'askedForAlerts';
const ANDROID_13 = 33;

const channelBlocked = () => notifee.isChannelBlocked(CHANNEL_ID);

// Android says "denied" both before its prompt and after a refusal.
const androidHasYetToAsk = async () =>
  Platform.OS === 'android' &&
  Platform.Version >= ANDROID_13 &&
  (await installNotes.getItem(ASKED_NOTE)) === null;

export async function permission(): Promise<AlertPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'unasked';
    case AuthorizationStatus.AUTHORIZED:
      return (await channelBlocked()) ? 'denied' : 'granted';
    case AuthorizationStatus.DENIED:
      return (await androidHasYetToAsk()) ? 'unasked' : 'denied';
    case AuthorizationStatus.PROVISIONAL:
      // These arrive in silence, which calls nobody to the kitchen.
      return 'denied';
  }
}

export async function requestPermission() {
  await notifee.requestPermission({ badge: false, carPlay: false });
  await installNotes.setItem(ASKED_NOTE, 'yes');
  return permission();
}

export async function openSettings() {
  if (Platform.OS === 'ios') {
    // Notifee's own call does nothing here.
    return Linking.openSettings();
  }
  return notifee.openNotificationSettings(
    (await channelBlocked()) ? CHANNEL_ID : undefined,
  );
}

export async function exactAlarmsAllowed() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}
