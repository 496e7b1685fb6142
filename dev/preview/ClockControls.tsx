import dayjs from 'dayjs';
import { MINUTE } from '../../core/time';
import type { PanelProps } from './previewServices';

export default function ClockControls({
  services: { clock, notifier },
}: PanelProps) {
  const { centre } = notifier;
  const jump = () => clock.moveTo(centre.scheduled[0]?.at ?? clock.now());

  async function answerAndJump() {
    for (const { id } of centre.fired.filter(
      alert => alert.at === centre.fired.at(-1)?.at,
    )) {
      await notifier.respond({ alertId: id, action: 'done' });
    }
    jump();
  }

  return (
    <section>
      <h2>The phone's clock</h2>
      <time>{dayjs(clock.now()).format('ddd D MMM YYYY, HH:mm:ss')}</time>
      <div className="row">
        <button
          className="main"
          disabled={centre.scheduled.length === 0}
          onClick={jump}
        >
          Jump to next alert
        </button>
        <button disabled={centre.fired.length === 0} onClick={answerAndJump}>
          Answer it and jump
        </button>
      </div>
      <div className="row">
        Move on
        {[1, 10, 60].map(minutes => (
          <button key={minutes} onClick={() => clock.moveBy(minutes * MINUTE)}>
            {minutes} min
          </button>
        ))}
        <button onClick={() => clock.moveBy(-clock.offset())}>Real time</button>
      </div>
    </section>
  );
}
