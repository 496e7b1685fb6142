import { formatTemp } from '../core/format/temperature';
import type { Appliance } from '../core/records/dish';
import type { Range } from '../core/records/fields';
import { LIMITS } from '../core/records/limits';
import { dialTemp } from '../core/schedule/appliances';
import { useDisplay } from '../hooks/useDisplay';
import type { FieldProps } from './Field';
import StepperField from './StepperField';

interface TempFieldProps extends FieldProps, Partial<Range> {
  appliance: Appliance;
  /** Conventional. The cook sees it as the appliance's own dial has it. */
  value: number;
  onChange: (convTempC: number) => void;
}

export default function TempField({
  appliance,
  min = LIMITS.tempC.min,
  max = LIMITS.tempC.max,
  ...field
}: TempFieldProps) {
  const display = useDisplay();
  return (
    <StepperField
      {...field}
      step={5}
      range={{ min, max }}
      format={convTempC =>
        formatTemp(dialTemp(convTempC, appliance), display, appliance)
      }
    />
  );
}
