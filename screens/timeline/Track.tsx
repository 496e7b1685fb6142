import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useChartScale } from './chartScale';
import NowMarker, { type ChartPart } from './NowMarker';

const UNDER_THE_ROWS: ViewStyle = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: 0,
};

/** The part of the chart that zooms and scrolls. Names stay put outside it. */
export default function Track({
  part,
  children,
}: PropsWithChildren<ChartPart>) {
  return (
    <Animated.View
      style={[part === 'grid' && UNDER_THE_ROWS, useChartScale().trackStyle]}
    >
      {children}
      <NowMarker part={part} />
    </Animated.View>
  );
}
