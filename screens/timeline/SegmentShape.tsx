import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import AppText from '../../components/AppText';
import type { Wording } from '../../core/schedule/wording';
import type { Segment } from '../../core/timeline/segments';
import { useColors } from '../../theme/tones';
import { firstThatFits } from './firstThatFits';

const LOOKS = {
  oven: { fill: 'accent', tone: 'on-strong' },
  cook: { fill: 'info', tone: 'on-strong' },
  preheat: { fill: 'accent-tint', tone: 'accent' },
  prepare: { fill: 'info-tint', tone: 'info' },
  rest: { fill: 'good-tint', tone: 'good' },
  keep_warm: { fill: 'good-tint', tone: 'good' },
} as const;

export function segmentLabel(
  { kind, step }: Segment,
  words: Wording,
  pixels: number,
) {
  const temp = step.tempC === null ? 'Hob' : words.temp(step.tempC);
  const text = step.text ?? '';
  const labels = {
    cook: [temp, temp.replace(/°./, '°')],
    preheat: [],
    prepare: [text, 'Prep'],
    rest: ['Rest'],
    keep_warm: ['Keep warm', 'Warm'],
  };
  return firstThatFits(labels[kind], pixels);
}

interface SegmentShapeProps {
  kind: Segment['kind'];
  isInOven: boolean;
  label: string | undefined;
}

export default memo(function SegmentShape({
  kind,
  isInOven,
  label,
}: SegmentShapeProps) {
  const colors = useColors();
  const hatching = useId();
  const { fill, tone } = LOOKS[kind === 'cook' && isInOven ? 'oven' : kind];
  const shape = { width: '100%', height: '100%', rx: 8 };
  return (
    <View className="mr-[1px] flex-1 justify-center">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Rect {...shape} fill={colors[fill]} />
          {kind !== 'cook' && (
            <Rect
              {...shape}
              fill={kind === 'preheat' ? `url(#${hatching})` : colors[tone]}
              opacity={kind === 'preheat' ? 0.7 : 0.08}
            />
          )}
          {kind === 'preheat' && (
            <Defs>
              <Pattern
                id={hatching}
                width={8}
                height={8}
                patternUnits="userSpaceOnUse"
              >
                <Path
                  d="M-2 2l4-4M0 8l8-8M6 10l4-4"
                  stroke={colors[tone]}
                  strokeWidth={2}
                />
              </Pattern>
            </Defs>
          )}
        </Svg>
      </View>
      {label && (
        <AppText variant="chart" tone={tone} className="pl-1.5">
          {label}
        </AppText>
      )}
    </View>
  );
});
