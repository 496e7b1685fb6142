import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import { isJoint } from '../../core/records/dish';
import { spanOf } from '../../core/timeline/axis';
import { usePlan } from '../../hooks/usePlan';
import OvenBanner from '../oven/OvenBanner';
import Axis from './Axis';
import { chartScale, ChartScaleContext } from './chartScale';
import Plot, { type PlotProps } from './Plot';
import type { Viewport } from './useViewport';

interface ChartProps extends PlotProps {
  viewport: Viewport;
}

const AXIS_STICKS = [1];

export default function Chart({
  viewport: { gesture, motion, trackWidth, onLayout },
  onPick,
}: ChartProps) {
  const { schedule, meal } = usePlan();
  const scale = useMemo(
    () => chartScale(spanOf(schedule), trackWidth, motion),
    [schedule, trackWidth, motion],
  );

  return (
    <ChartScaleContext value={scale}>
      <ScrollView
        stickyHeaderIndices={AXIS_STICKS}
        contentContainerClassName="px-5 pb-4"
      >
        <View className="gap-2 pb-2 pt-1">
          <OvenBanner isQuiet />
          <AppText variant="small" tone="muted">
            Pinch to zoom.{' '}
            {meal.dishes.some(isJoint)
              ? 'Tap the meat to change its weight.'
              : 'Tap a step for its details.'}
          </AppText>
        </View>
        <View className="bg-page">
          <Axis />
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            testID="chart"
            onLayout={onLayout}
            className="overflow-hidden rounded-b-card bg-card pb-3"
          >
            <Plot onPick={onPick} />
          </View>
        </GestureDetector>
      </ScrollView>
    </ChartScaleContext>
  );
}
