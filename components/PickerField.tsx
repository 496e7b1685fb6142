import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable } from 'react-native';
import AppText from './AppText';
import Field, { fieldBox, type FieldProps } from './Field';
import Icon from './Icon';

interface PickerFieldProps extends FieldProps {
  value: string;
  onPress: () => void;
}

/** A field whose value is chosen somewhere else. */
export default function PickerField({
  value,
  onPress,
  ...field
}: PickerFieldProps) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${value}`}
        onPress={onPress}
        className={clsx(
          fieldBox(field.error ? 'border-danger' : 'border-edge'),
          'px-3 active:opacity-60',
        )}
      >
        <AppText className="flex-1">{value}</AppText>
        <Icon glyph={ChevronDown} />
      </Pressable>
    </Field>
  );
}
