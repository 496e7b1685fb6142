import ConfirmSheet from './ConfirmSheet';
import type { Closable } from './Sheet';

interface DiscardSheetProps extends Closable {
  onDiscard: () => void;
}

export default function DiscardSheet({
  onDiscard,
  onClose,
}: DiscardSheetProps) {
  return (
    <ConfirmSheet
      isDestructive
      title="Discard your changes?"
      message="They haven't been saved."
      confirm={{ label: 'Discard', onPress: onDiscard }}
      otherwise={{ label: 'Keep editing' }}
      onClose={onClose}
    />
  );
}
