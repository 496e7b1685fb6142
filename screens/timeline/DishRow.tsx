import { memo } from 'react';
import { Pressable } from 'react-native';
import RowName, { type RowNameProps } from './RowName';

interface DishRowProps extends RowNameProps {
  row: number;
  hint: string | undefined;
  onPress: (row: number) => void;
}

/** The whole row is one target, however short its bar. */
export default memo(function DishRow({
  row,
  hint,
  onPress,
  ...name
}: DishRowProps) {
  return (
    <Pressable
      role="button"
      accessibilityHint={hint}
      onPress={() => onPress(row)}
      className="active:opacity-50"
    >
      <RowName {...name} />
    </Pressable>
  );
});
