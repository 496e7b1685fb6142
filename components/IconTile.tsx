import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { TINTS, type Tint } from '../theme/tones';
import Icon from './Icon';

const SIZES = {
  row: { tile: 'h-11 w-11 rounded-field', icon: 22 },
  hero: { tile: 'h-24 w-24 rounded-full', icon: 44 },
};

export interface IconTileProps {
  glyph: LucideIcon;
  tint: Tint;
  size?: keyof typeof SIZES;
}

export default memo(function IconTile({
  glyph,
  tint,
  size = 'row',
}: IconTileProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        SIZES[size].tile,
        TINTS[tint],
      )}
    >
      <Icon glyph={glyph} tone={tint} size={SIZES[size].icon} />
    </View>
  );
});
