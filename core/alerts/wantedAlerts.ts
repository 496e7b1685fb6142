import { byTime } from '../collections';
import { isReadyCheck } from '../cooking/agenda';
import type { Display } from '../format/display';
import { sentences } from '../format/words';
import { describeStep } from '../schedule/describeStep';
import type { Schedule } from '../schedule/types';
import { wordingFor } from '../schedule/wording';
import type { Alert } from './alert';
import { reminders } from './reminders';
import { stepCalls } from './stepCalls';

// Together, the 64 that iOS allows.
const MOST_STEP_ALERTS = 60;
const MOST_REMINDERS = 4;

export interface AlertSources {
  /** The plan that this device is cooking. */
  cooking: Schedule | null;
  /** The plans that have asked for reminders. */
  reminding: Schedule[];
  display: Display;
}

function stepAlerts(
  schedule: Schedule,
  display: Display,
  now: number,
): Alert[] {
  const words = wordingFor(schedule, display);
  const toCome = stepCalls(schedule).filter(call => call.at > now);
  return toCome.slice(0, MOST_STEP_ALERTS).map(({ id, at, step }, index) => {
    const { title, body } = describeStep(step, words);
    const runsOut =
      index === MOST_STEP_ALERTS - 1 && toCome.length > MOST_STEP_ALERTS;
    return {
      id,
      at,
      text: {
        title,
        body: sentences(
          body,
          runsOut && 'Open Trimmings to keep the alerts coming.',
        ),
        buttons: isReadyCheck(step) ? 'ready_check' : 'step',
      },
    };
  });
}

const allReminders = ({ cooking, reminding, display }: AlertSources) =>
  reminding.flatMap(schedule =>
    reminders(wordingFor(schedule, display), schedule === cooking),
  );

/** Every alert that should be scheduled at this moment. */
export function wantedAlerts(sources: AlertSources, now: number): Alert[] {
  const { cooking, display } = sources;
  const soonestReminders = allReminders(sources)
    .filter(reminder => reminder.at > now)
    .sort(byTime)
    .slice(0, MOST_REMINDERS);
  return [
    ...(cooking ? stepAlerts(cooking, display, now) : []),
    ...soonestReminders,
  ];
}

/** Alerts whose time has come but that still apply. Without exact alarms, they may be yet to fire. */
export function owedAlertIds(sources: AlertSources, now: number) {
  const calls = [
    ...(sources.cooking ? stepCalls(sources.cooking) : []),
    ...allReminders(sources),
  ];
  return calls.filter(call => call.at <= now).map(call => call.id);
}
