import dayjs from 'dayjs';
import { range } from '../../core/collections';
import { STEP_MIN } from '../../core/time';
import type { DateTimePickerProps } from '../../services/device';

export default function DateTimePicker({
  value,
  uses24Hour,
  onChange,
}: DateTimePickerProps) {
  const time = dayjs(value);

  const wheel = (
    unit: 'hour' | 'minute',
    label: string,
    options: number[],
    format: string,
  ) => (
    <select
      aria-label={label}
      value={time.get(unit)}
      onChange={event =>
        onChange(time.set(unit, Number(event.target.value)).valueOf())
      }
    >
      {options.map(option => (
        <option key={option} value={option}>
          {dayjs(0).set(unit, option).format(format)}
        </option>
      ))}
    </select>
  );

  return (
    <div className="date-time-picker">
      <input
        type="date"
        aria-label="Date"
        max="9999-12-31"
        defaultValue={time.format('YYYY-MM-DD')}
        onChange={({ target }) =>
          target.value &&
          onChange(Date.parse(`${target.value}T${time.format('HH:mm')}`))
        }
      />
      {wheel('hour', 'Hour', range(0, 23), uses24Hour ? 'HH' : 'h a')}
      {wheel('minute', 'Minute', range(0, 59, STEP_MIN), 'mm')}
    </div>
  );
}
