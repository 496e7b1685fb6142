import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { clamp } from '../core/collections';
import type { Range } from '../core/records/fields';
import AppText from './AppText';
import Field, { fieldBox, type FieldProps } from './Field';
import IconButton from './IconButton';

interface StepperFieldProps extends FieldProps {
  value: number;
  range: Range;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export default function StepperField({
  value,
  range,
  step = 1,
  format = String,
  onChange,
  ...field
}: StepperFieldProps) {
  const moveBy = (amount: number) => onChange(clamp(value + amount, range));
  return (
    <Field {...field}>
      <View className={fieldBox('border-edge')}>
        <IconButton
          variant="bare"
          icon={Minus}
          label={`${field.label}: less`}
          disabled={value <= range.min}
          onPress={() => moveBy(-step)}
        />
        <AppText
          variant="strong"
          aria-live="polite"
          className="flex-1 text-center"
        >
          {format(value)}
        </AppText>
        <IconButton
          variant="bare"
          icon={Plus}
          label={`${field.label}: more`}
          disabled={value >= range.max}
          onPress={() => moveBy(step)}
        />
      </View>
    </Field>
  );
}
