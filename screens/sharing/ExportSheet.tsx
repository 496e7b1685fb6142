import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import MenuSheet from '../../components/MenuSheet';
import type { Closable } from '../../components/Sheet';
import { useSharing } from '../../hooks/useSharing';

export default function ExportSheet({ onClose }: Closable) {
  const { shareMenu, shareSchedule, shareShopping } = useSharing();
  // iOS shows its share sheet on top of ours, and would close it with ours.
  const thenClose = (share: () => Promise<void>) => () => share().then(onClose);
  return (
    <MenuSheet
      title="Export"
      onClose={onClose}
      items={[
        {
          label: 'Schedule as text',
          detail: 'Every step, for a helper with no app',
          glyph: MessageSquareText,
          tint: 'accent',
          onPress: thenClose(shareSchedule),
        },
        {
          label: 'Shopping list as text',
          detail: 'For whoever is going to the shop',
          glyph: ShoppingBasket,
          tint: 'good',
          onPress: thenClose(shareShopping),
        },
        {
          label: 'Menu as CSV',
          detail: 'A file for a spreadsheet',
          glyph: FileSpreadsheet,
          tint: 'info',
          onPress: thenClose(shareMenu),
        },
      ]}
    />
  );
}
