import type { FieldProps } from '../../components/Field';
import TextField from '../../components/TextField';
import type { MinutesField as Name } from '../../core/plans/dishForm';
import type { DishFormProps } from '../../hooks/useDishForm';

interface MinutesFieldProps extends DishFormProps, FieldProps {
  name: Name;
  placeholder?: string;
}

export default function MinutesField({
  form,
  name,
  ...field
}: MinutesFieldProps) {
  return (
    <TextField
      {...field}
      half
      unit="min"
      inputMode="numeric"
      value={form.minutesIn(name)}
      error={form.errors[name]}
      onChangeText={text => form.typeMinutes(name, text)}
    />
  );
}
