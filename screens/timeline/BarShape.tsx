import { View } from 'react-native';
import type { Bar } from '../../core/timeline/segments';
import { barTop, boxWithin, useChartScale } from './chartScale';
import { lookOf } from './segmentLooks';
import SegmentRects from './SegmentRects';

export interface BarProps {
  bar: Bar;
  row: number;
}

export default function BarShape({ bar: { extent, segments }, row }: BarProps) {
  const { box } = useChartScale();
  return (
    <View style={{ ...box(extent), top: barTop(row) }} className="absolute">
      <SegmentRects
        rects={segments.map(segment => ({
          kind: segment.kind,
          ...boxWithin(extent, segment),
          ...lookOf(segment),
        }))}
      />
    </View>
  );
}
