import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import type { Notifier } from '../../notifier';
import { rememberSuccess } from '../rememberSuccess';
import { registerAlertKinds, toNotification } from './notification';
import {
  exactAlarmsAllowed,
  openSettings,
  permission,
  requestPermission,
} from './permission';
import { onResponse } from './responses';

// Doze holds every other type to one in about nine minutes. Without the
// permission, though, Notifee drops an exact alarm and reports success.
const alarmType = async () =>
  (await exactAlarmsAllowed())
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

export function createNotifier(): Notifier {
  const registerOnce = rememberSuccess(registerAlertKinds);

  return {
    async schedule(id, at, text) {
      await registerOnce();
      await notifee.createTriggerNotification(toNotification(id, text), {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        alarmManager: { type: await alarmType() },
      });
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelTriggerNotifications(),
    scheduledIds: () => notifee.getTriggerNotificationIds(),
    permission,
    requestPermission,
    openSettings,
    exactAlarmsAllowed,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onResponse,
  };
}
