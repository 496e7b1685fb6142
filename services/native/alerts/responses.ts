import notifee, {
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertResponse, Notifier } from '../../notifier';

function toResponse({
  notification,
  pressAction,
}: EventDetail): AlertResponse | null {
  if (!notification?.id) {
    return null;
  }
  const button = pressAction?.id;
  return {
    alertId: notification.id,
    action: button === 'done' || button === 'snooze' ? button : 'open',
  };
}

export const onResponse: Notifier['onResponse'] = handler => {
  async function onEvent({ type, detail }: Event) {
    const pressed = type === EventType.PRESS || type === EventType.ACTION_PRESS;
    const response = pressed && toResponse(detail);
    if (response) {
      await handler(response);
    }
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  // iOS reports the tap that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(async launch => {
      const response = launch && toResponse(launch);
      // A button shows up here too, but has had its own event.
      if (response?.action === 'open') {
        await handler(response);
      }
    });
  }
};
