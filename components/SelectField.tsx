import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import type { ChoiceProps } from './ChoiceField';
import Icon from './Icon';
import PickerField from './PickerField';
import Row from './Row';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** A longer list of options, kept in a sheet. */
export default function SelectField<Value extends string>({
  options,
  labelOf,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>) {
  const [isOpen, setOpen] = useState(false);

  function choose(option: Value) {
    setOpen(false);
    if (option !== value) {
      onChange(option);
    }
  }

  return (
    <>
      <PickerField
        {...field}
        value={value === null ? 'Choose' : labelOf(value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <RowGroup>
            {options.map(option => (
              <Row
                key={option}
                role="radio"
                aria-checked={option === value}
                title={labelOf(option)}
                trailing={
                  option === value && <Icon glyph={Check} tone="accent" />
                }
                onPress={() => choose(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
