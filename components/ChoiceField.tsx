import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Field, { type FieldProps } from './Field';

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A few options, all on show. */
export default function ChoiceField<Value extends string | number>({
  options,
  labelOf,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>) {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="flex-row flex-wrap rounded-field bg-well p-0.5"
      >
        {options.map(option => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={clsx(
              'min-h-12 min-w-12 max-w-full grow items-center justify-center rounded-xl border px-1.5 active:opacity-60',
              option === value ? 'border-edge bg-card' : 'border-well',
            )}
          >
            <AppText variant="label" tone={option === value ? 'ink' : 'muted'}>
              {labelOf(option)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
