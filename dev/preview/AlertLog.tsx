import type { ReactNode } from 'react';
import type { Alert } from '../../core/alerts/alert';
import { formatTime } from '../../core/format/clock';
import type { AlertResponse } from '../../services/notifier';
import type { PanelProps } from './previewServices';

const BUTTONS: Record<
  Alert['text']['buttons'],
  [string, AlertResponse['action']][]
> = {
  step: [
    ['Done', 'done'],
    ['Snooze', 'snooze'],
    ['Tap', 'open'],
  ],
  ready_check: [
    ["It's out", 'done'],
    ['Snooze', 'snooze'],
    ['Tap', 'open'],
  ],
  none: [['Tap', 'open']],
};

const log = (title: string, entries: ReactNode[]) => (
  <section aria-label={title}>
    <h2>
      {title} ({entries.length})
    </h2>
    {entries.length > 0 && (
      <ol tabIndex={0}>
        {entries.map((entry, index) => (
          <li key={index}>{entry}</li>
        ))}
      </ol>
    )}
  </section>
);

const alertText = ({ at, text }: Alert) => (
  <p>
    <b>
      {formatTime(at, true)} {text.title}
    </b>{' '}
    {text.body}
  </p>
);

export default function AlertLog({
  services: { notifier, speaker, foreground },
}: PanelProps) {
  function respond(response: AlertResponse) {
    if (response.action === 'open') {
      foreground.setActive(true);
    }
    notifier.respond(response);
  }

  const withButtons = (alert: Alert) => (
    <>
      {alertText(alert)}
      <div className="row">
        {BUTTONS[alert.text.buttons].map(([label, action]) => (
          <button
            key={action}
            aria-label={`${label} on the alert`}
            onClick={() => respond({ alertId: alert.id, action })}
          >
            {label}
          </button>
        ))}
      </div>
    </>
  );

  return (
    <>
      {log('Fired alerts', notifier.centre.fired.map(withButtons).reverse())}
      {log('Scheduled alerts', notifier.centre.scheduled.map(alertText))}
      {log('Spoken lines', speaker.lines.map(line => line.text).reverse())}
    </>
  );
}
