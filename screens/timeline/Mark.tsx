import clsx from 'clsx';
import Droplet from 'lucide-react-native/icons/droplet';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import Icon from '../../components/Icon';
import type { StepKind } from '../../core/records/step';
import { useColors } from '../../theme/tones';

interface MarkProps {
  kind: StepKind;
  /** On the strong colour of cooking, and not the pale one of resting. */
  isOnBar: boolean;
  /** Otherwise it is a notch, clear of the bar's label and of its neighbours. */
  hasRoom: boolean;
}

export default memo(function Mark({ kind, isOnBar, hasRoom }: MarkProps) {
  const colors = useColors();
  if (kind === 'foil_off' && isOnBar && hasRoom) {
    return (
      <Svg width={2} height={32}>
        <Line
          x1={1}
          x2={1}
          y1={2}
          y2={32}
          stroke={colors['on-strong']}
          strokeWidth={2}
          strokeDasharray="4 4"
        />
      </Svg>
    );
  }
  if (kind === 'baste' && isOnBar && hasRoom) {
    return (
      <View className="h-full justify-center">
        <Icon glyph={Droplet} tone="on-strong" size={14} />
      </View>
    );
  }
  return (
    <View className={clsx('h-2 w-0.5', isOnBar ? 'bg-on-strong' : 'bg-good')} />
  );
});
