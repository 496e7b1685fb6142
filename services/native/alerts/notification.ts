import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertText } from '../../../core/alerts/alert';
import colors from '../../../theme/colors.json';
import { alertButtons } from './buttons';

// Android fixes a channel's sound and importance for good. To change them, change the id.
export const CHANNEL_ID = 'cooking';

/** Android's channel and iOS's categories. Each call does nothing on the other. */
export async function registerAlertKinds() {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Cooking steps and reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibration: true,
    visibility: AndroidVisibility.PUBLIC,
  });
  await notifee.setNotificationCategories(
    Object.entries(alertButtons).map(([id, actions]) => ({ id, actions })),
  );
}

const asHtml = (text: string) =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');

// Never `ongoing` or `localOnly`: Wear OS mirrors neither.
const forAndroid = ({ title, body, buttons }: AlertText): Notification => ({
  title: asHtml(title),
  body: asHtml(body),
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    color: colors.light.accent,
    category: AndroidCategory.ALARM,
    visibility: AndroidVisibility.PUBLIC,
    showTimestamp: true,
    ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) } }),
    // Only this id opens the app, so the buttons leave it closed.
    pressAction: { id: 'default' },
    actions: alertButtons[buttons].map(button => ({
      title: button.title,
      pressAction: { id: button.id },
    })),
  },
});

const forIos = ({ title, body, buttons }: AlertText): Notification => ({
  title,
  body,
  ios: {
    categoryId: buttons,
    sound: 'default',
    interruptionLevel: 'timeSensitive',
  },
});

export const toNotification = (id: string, text: AlertText): Notification => ({
  id,
  ...(Platform.OS === 'android' ? forAndroid(text) : forIos(text)),
});
