import Field, { type FieldProps } from './Field';
import TextBox, { type TextBoxProps } from './TextBox';

export default function TextField({
  label,
  hint,
  error,
  half,
  ...input
}: FieldProps & TextBoxProps) {
  return (
    <Field label={label} hint={hint} error={error} half={half}>
      <TextBox {...input} aria-label={label} isWrong={Boolean(error)} />
    </Field>
  );
}
