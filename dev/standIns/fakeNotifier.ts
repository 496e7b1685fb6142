import type { Alert } from '../../core/alerts/alert';
import { byTime, upsert } from '../../core/collections';
import type { Clock } from '../../services/device';
import type {
  AlertPermission,
  AlertResponse,
  Notifier,
} from '../../services/notifier';

/** What the phone's system would hold, and keep when the app is closed. */
export interface AlertCentre {
  scheduled: Alert[];
  fired: Alert[];
  permission: AlertPermission;
  exactAlarms: boolean;
}

export const emptyAlertCentre = (): AlertCentre => ({
  scheduled: [],
  fired: [],
  permission: 'unasked',
  exactAlarms: true,
});

export function createFakeNotifier(
  clock: Clock,
  centre: AlertCentre,
  visitSettings: () => void,
) {
  let handler: ((response: AlertResponse) => Promise<void>) | undefined;

  function fireDue() {
    const due = centre.scheduled.filter(alert => alert.at <= clock.now());
    centre.scheduled = centre.scheduled.filter(alert => !due.includes(alert));
    if (centre.permission === 'granted') {
      centre.fired.push(...due);
    }
  }
  clock.onTick(fireDue);

  function keepOnly(isKept: (alert: Alert) => boolean) {
    fireDue();
    centre.scheduled = centre.scheduled.filter(isKept);
  }

  const notifier: Notifier = {
    async schedule(id, at, text) {
      if (at <= clock.now()) {
        throw new Error('An alert must be in the future.');
      }
      centre.scheduled = upsert(centre.scheduled, { id, at, text }).sort(
        byTime,
      );
    },
    cancel: async id => keepOnly(alert => alert.id !== id),
    cancelAll: async () => keepOnly(() => false),
    scheduledIds: async () => centre.scheduled.map(alert => alert.id),
    permission: async () => centre.permission,
    async requestPermission() {
      if (centre.permission === 'unasked') {
        centre.permission = 'granted';
      }
      return centre.permission;
    },
    exactAlarmsAllowed: async () => centre.exactAlarms,
    // The stand-in's cook always says yes in the system's settings.
    async openSettings() {
      centre.permission = 'granted';
      visitSettings();
    },
    async openAlarmSettings() {
      centre.exactAlarms = true;
      visitSettings();
    },
    onResponse(newHandler) {
      handler = newHandler;
    },
  };
  return {
    ...notifier,
    centre,
    respond: async (response: AlertResponse) => handler?.(response),
  };
}
