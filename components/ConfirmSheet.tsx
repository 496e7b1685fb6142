import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Sheet, { type SheetProps } from './Sheet';
import type { Action } from './TextButton';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  message: string;
  confirm: Action;
  isDestructive?: boolean;
  /** The other answer. With no `onPress`, it only closes the sheet. */
  otherwise?: Pick<Action, 'label'> & Partial<Action>;
}

export default function ConfirmSheet({
  title,
  message,
  confirm,
  isDestructive,
  otherwise = { label: 'Cancel' },
  onClose,
}: ConfirmSheetProps) {
  const answer = (onPress?: () => void) => () => {
    onClose();
    onPress?.();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={otherwise.label}
            onPress={answer(otherwise.onPress)}
            className="grow"
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirm.label}
            onPress={answer(confirm.onPress)}
            className="grow"
          />
        </ButtonRow>
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  );
}
