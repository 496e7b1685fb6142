import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { memoByValue } from '../../components/memoByValue';
import type { ShoppingLine } from '../../core/shopping/shoppingList';

interface ItemRowProps {
  line: ShoppingLine;
  onSave: (item: ShoppingLine['item']) => void;
  onEdit: (line: ShoppingLine) => void;
}

export default memoByValue(function ItemRow({
  line,
  onSave,
  onEdit,
}: ItemRowProps) {
  const { text, quantity, item } = line;
  const { checked } = item;
  return (
    <View className="-mr-3 flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onSave({ ...item, checked: !checked })}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center rounded-full border-2',
            checked ? 'border-good bg-good' : 'border-edge',
          )}
        >
          {checked && <Icon glyph={Check} tone="on-strong" size={16} />}
        </View>
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
          <AppText
            variant="strong"
            tone={checked ? 'muted' : 'ink'}
            className={clsx('max-w-full', checked && 'line-through')}
          >
            {text}
          </AppText>
          <AppText tone="muted" className="max-w-full">
            {quantity}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        variant="bare"
        tone="muted"
        icon={Pencil}
        label={`Edit ${text}`}
        onPress={() => onEdit(line)}
      />
    </View>
  );
});
