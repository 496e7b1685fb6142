import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { TINTS, type Tint } from '../theme/tones';
import AppText from './AppText';
import Icon from './Icon';
import TextButton, { type Action } from './TextButton';

interface Message {
  title: string;
  body?: string;
}

interface BannerProps extends Message {
  tint: Tint;
  icon?: LucideIcon;
  /** Further messages that the same actions answer. */
  more?: Message[];
  actions?: Action[];
}

export default function Banner({
  tint,
  icon = TriangleAlert,
  more = [],
  actions = [],
  ...first
}: BannerProps) {
  return (
    <View
      role={tint === 'danger' ? 'alert' : undefined}
      className={clsx(
        'flex-row gap-2.5 rounded-field px-3 pt-3',
        actions.length === 0 && 'pb-3',
        TINTS[tint],
      )}
    >
      <Icon glyph={icon} tone={tint} />
      <View className="flex-1">
        <View className="gap-1.5">
          {[first, ...more].map(({ title, body }, index) => (
            <AppText key={index} variant="small" tone={tint}>
              <AppText variant="label" tone={tint}>
                {title}
              </AppText>
              {body ? ` ${body}` : null}
            </AppText>
          ))}
        </View>
        <View className="flex-row flex-wrap gap-x-5">
          {actions.map(action => (
            <TextButton key={action.label} tone={tint} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}
