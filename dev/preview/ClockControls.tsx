import dayjs from 'dayjs';
import { MINUTE } from '../../core/time';
import type { PanelProps } from './previewServices';

export default function ClockControls({
  services: { clock, notifier },
}: PanelProps) {
  const { centre } = notifier;
  return (
    <section>
      <h2>The phone's clock</h2>
      <time>{dayjs(clock.now()).format('ddd D MMM YYYY, HH:mm:ss')}</time>
      <div className="row">
        <button
          className="main"
          disabled={centre.scheduled.length === 0}
          onClick={() => clock.moveTo(centre.scheduled[0]?.at ?? clock.now())}
        >
          Jump to next alert
        </button>
        <button onClick={() => clock.moveBy(-clock.offset())}>
          Back to real time
        </button>
      </div>
      <div className="row">
        Move on
        {[1, 10, 60].map(minutes => (
          <button key={minutes} onClick={() => clock.moveBy(minutes * MINUTE)}>
            {minutes} min
          </button>
        ))}
      </div>
    </section>
  );
}
