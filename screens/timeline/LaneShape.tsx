import clsx from 'clsx';
import { View } from 'react-native';
import type { Stretch } from '../../core/oven/occupancy';
import { isInTrouble } from '../../core/oven/problems';
import { barTop, useChartScale } from './chartScale';

export const LANE_HEIGHT = 18;

export interface LaneProps {
  stretches: Stretch[];
  row: number;
}

/** How full an oven is, with an amber band up the chart wherever it is in trouble. */
export default function LaneShape({ stretches, row }: LaneProps) {
  const { box } = useChartScale();
  return stretches.map((stretch, index) => (
    <View
      key={index}
      style={{ ...box(stretch), height: barTop(row) + LANE_HEIGHT }}
      className={clsx(
        'absolute top-0 justify-end',
        isInTrouble(stretch) && 'bg-warning-tint',
      )}
    >
      <View
        style={{
          height: LANE_HEIGHT,
          borderTopWidth:
            LANE_HEIGHT * Math.max(0, 1 - stretch.used / stretch.room),
        }}
        className={clsx(
          'border-divider',
          isInTrouble(stretch) ? 'bg-warning' : 'bg-edge',
        )}
      />
    </View>
  ));
}
