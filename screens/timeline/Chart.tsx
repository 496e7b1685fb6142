import { memo, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import { sentences } from '../../core/format/words';
import { occupancy } from '../../core/oven/occupancy';
import { isClashing, isOverfull } from '../../core/oven/problems';
import { isJoint } from '../../core/records/dish';
import type { ScheduledStep } from '../../core/schedule/types';
import { spanOf } from '../../core/timeline/axis';
import { barsOf } from '../../core/timeline/segments';
import { usePlan } from '../../hooks/usePlan';
import OvenBanner from '../oven/OvenBanner';
import Axis from './Axis';
import { ChartScaleContext } from './chartScale';
import DishBar from './DishBar';
import Grid from './Grid';
import OvenLane from './OvenLane';
import type { Viewport } from './useViewport';

interface ChartProps {
  viewport: Viewport;
  onPick: (step: ScheduledStep) => void;
}

const AXIS_STICKS = [1];

export default memo(function Chart({ viewport, onPick }: ChartProps) {
  const { schedule, meal } = usePlan();
  const { trackStyle, roughWidth, wasDragged } = viewport;
  const scale = useMemo(
    () => ({ span: spanOf(schedule), trackStyle, roughWidth, wasDragged }),
    [schedule, trackStyle, roughWidth, wasDragged],
  );
  const ovens = occupancy(schedule);

  return (
    <ChartScaleContext value={scale}>
      <ScrollView
        stickyHeaderIndices={AXIS_STICKS}
        contentContainerClassName="px-5 pb-4"
      >
        <View className="gap-3 pt-1">
          <OvenBanner isQuiet />
          <View />
        </View>
        <View className="bg-page">
          <Axis />
        </View>
        <GestureDetector gesture={viewport.gesture} touchAction="pan-y">
          <View
            testID="chart"
            onLayout={viewport.onLayout}
            className="overflow-hidden rounded-b-card bg-card pb-3"
          >
            <Grid
              trouble={ovens
                .flat()
                .filter(stretch => isClashing(stretch) || isOverfull(stretch))}
            />
            {barsOf(schedule).map(bar => (
              <DishBar key={bar.timed.dish.id} bar={bar} onPick={onPick} />
            ))}
            {ovens.map((stretches, oven) => (
              <OvenLane key={oven} stretches={stretches} />
            ))}
          </View>
        </GestureDetector>
        <AppText variant="small" tone="muted" className="pt-3">
          {sentences(
            'Pinch to zoom. Tap a step for its details.',
            meal.dishes.some(isJoint) && 'Tap the meat to change its weight.',
          )}
        </AppText>
      </ScrollView>
    </ChartScaleContext>
  );
});
