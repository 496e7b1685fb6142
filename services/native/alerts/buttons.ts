import type { AlertText } from '../../../core/alerts/alert';
import type { AlertResponse } from '../../notifier';

interface AlertButton {
  id: Exclude<AlertResponse['action'], 'open'>;
  title: string;
}

const snooze: AlertButton = { id: 'snooze', title: 'Snooze' };

export const alertButtons: Record<AlertText['buttons'], AlertButton[]> = {
  step: [{ id: 'done', title: 'Done' }, snooze],
  ready_check: [{ id: 'done', title: "It's out" }, snooze],
  none: [],
};
