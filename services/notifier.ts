import type { AlertText } from '../core/alerts/alert';

export type AlertPermission = 'granted' | 'denied' | 'unasked';

export interface AlertResponse {
  alertId: string;
  action: 'done' | 'snooze' | 'open';
}

export interface Notifier {
  /** Replaces any alert that has the same id. */
  schedule(id: string, at: number, text: AlertText): Promise<void>;
  /** Cancelling leaves an alert that is already on show. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  scheduledIds(): Promise<string[]>;

  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  openSettings(): Promise<void>;

  /** False where the system may deliver alerts minutes late. */
  exactAlarmsAllowed(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;

  /** A closed app is kept running until the handler's promise settles. */
  onResponse(handler: (response: AlertResponse) => Promise<void>): void;
}
