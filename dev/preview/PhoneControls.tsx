import { SECOND } from '../../core/time';
import type { PanelProps } from './previewServices';

const toggle = (label: string, isOn: boolean, set: (isOn: boolean) => void) => (
  <label>
    <input
      type="checkbox"
      checked={isOn}
      onChange={event => set(event.target.checked)}
    />
    {label}
  </label>
);

export default function PhoneControls({ services }: PanelProps) {
  const { foreground, notifier, syncStore, screen, phone } = services;
  const { centre } = notifier;
  const { conditions, setConditions } = syncStore;

  // The app learns of a system setting when it next comes forward.
  function changeSystem<Settings extends object>(
    settings: Settings,
    change: Partial<Settings>,
  ) {
    Object.assign(settings, change);
    foreground.setActive(foreground.isActive());
  }

  return (
    <section>
      <h2>The phone{screen.state.isAwake && ' · screen kept awake'}</h2>
      <div className="row">
        {toggle('App in background', !foreground.isActive(), isOn =>
          foreground.setActive(!isOn),
        )}
        {toggle('12-hour clock', !phone.uses24Hour, isOn =>
          changeSystem(phone, { uses24Hour: !isOn }),
        )}
        {toggle('Deny notifications', centre.permission === 'denied', isOn =>
          changeSystem(centre, { permission: isOn ? 'denied' : 'granted' }),
        )}
        {toggle('Deny exact alarms', !centre.exactAlarms, isOn =>
          changeSystem(centre, { exactAlarms: !isOn }),
        )}
      </div>
      <h2>The cloud</h2>
      <div className="row">
        {toggle('Slow', conditions.delayMs > 0, isOn =>
          setConditions({ delayMs: isOn ? 3 * SECOND : 0 }),
        )}
        {toggle('Offline', conditions.offline, offline =>
          setConditions({ offline }),
        )}
        {toggle('Refusing', conditions.refuse, refuse =>
          setConditions({ refuse }),
        )}
      </div>
    </section>
  );
}
