import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from '../theme/tones';

interface IconProps {
  glyph: LucideIcon;
  tone?: Tone;
  size?: number;
}

export default memo(function Icon({
  glyph: Glyph,
  tone = 'ink',
  size = 20,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useColors()[tone]} />
    </View>
  );
});
