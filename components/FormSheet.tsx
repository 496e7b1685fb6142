import { useState, type ReactNode } from 'react';
import Button from './Button';
import ButtonRow from './ButtonRow';
import DiscardSheet from './DiscardSheet';
import Sheet, { type Closable } from './Sheet';
import type { Action } from './TextButton';

interface FormSheetProps<Errors> extends Closable {
  title: string;
  errors: Errors;
  /** Closing it then asks first. */
  hasTypedText?: boolean;
  save: Action;
  other?: Action | false;
  /** Is handed the messages once the cook has tried to save. */
  children: (errors: Partial<Errors>, submit: () => void) => ReactNode;
}

/** A short form in a sheet, which closes once it is saved. */
export default function FormSheet<Errors extends object>({
  title,
  errors,
  hasTypedText,
  save,
  other,
  onClose,
  children,
}: FormSheetProps<Errors>) {
  const [triedToSave, setTriedToSave] = useState(false);
  const [isAsking, setAsking] = useState(false);

  function finish({ onPress }: Action) {
    onClose();
    onPress();
  }
  const submit = () =>
    Object.values(errors).some(Boolean) ? setTriedToSave(true) : finish(save);

  if (isAsking) {
    return (
      <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={hasTypedText ? () => setAsking(true) : onClose}
      footer={
        <ButtonRow>
          {other && (
            <Button
              variant="outline"
              label={other.label}
              onPress={() => finish(other)}
              className="grow"
            />
          )}
          <Button label={save.label} onPress={submit} className="grow" />
        </ButtonRow>
      }
    >
      {children(triedToSave ? errors : {}, submit)}
    </Sheet>
  );
}
