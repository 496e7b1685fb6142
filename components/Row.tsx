import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import type { Tone } from '../theme/tones';
import AppText from './AppText';
import Icon from './Icon';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** A chevron, unless something else or null is given. */
  trailing?: ReactNode;
  onPress: () => void;
}

export default function Row({
  title,
  detail,
  tone,
  leading,
  trailing = <Icon glyph={ChevronRight} tone="muted" />,
  onPress,
  ...access
}: RowProps) {
  return (
    <Pressable
      role="button"
      {...access}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      {leading}
      <View className="flex-1">
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
