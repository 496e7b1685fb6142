import { useId } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { memoByValue } from '../../components/memoByValue';
import type { Segment } from '../../core/timeline/segments';
import { useColors } from '../../theme/tones';
import { ROW, type boxWithin } from './chartScale';
import type { lookOf } from './segmentLooks';

interface SegmentRectsProps {
  rects: (Pick<Segment, 'kind'> &
    ReturnType<typeof boxWithin> &
    ReturnType<typeof lookOf>)[];
}

export default memoByValue(function SegmentRects({ rects }: SegmentRectsProps) {
  const colors = useColors();
  const hatching = useId();
  return (
    <Svg width="100%" height={ROW.barHeight}>
      {rects.some(rect => rect.kind === 'preheat') && (
        <Defs>
          <Pattern
            id={hatching}
            width={8}
            height={8}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d="M-2 2l4-4M0 8l8-8M6 10l4-4"
              stroke={colors.accent}
              strokeOpacity={0.7}
              strokeWidth={2}
            />
          </Pattern>
        </Defs>
      )}
      {rects.map(({ kind, left, width, fill, tone }, index) => (
        <Rect
          key={index}
          testID={kind}
          x={left}
          y={0.5}
          width={width}
          height={ROW.barHeight - 1}
          rx={7}
          fill={kind === 'preheat' ? `url(#${hatching})` : colors[fill]}
          stroke={colors[tone]}
          strokeOpacity={0.25}
        />
      ))}
    </Svg>
  );
});
