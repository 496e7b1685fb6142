import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useChartScale } from './chartScale';

const LAYER: ViewStyle = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: 0,
  transformOrigin: 'left',
};

interface TrackProps extends PropsWithChildren {
  /** Shapes can stretch. Words and fine lines can't, so they hide, or else keep their places. */
  underPinch: 'stretch' | 'hide' | 'lay_out';
}

/** A layer of the chart that zooms and scrolls. */
export default function Track({ underPinch, children }: TrackProps) {
  const { zoom, laidOutZoom, scroll } = useChartScale().motion;
  const ownZoom = underPinch === 'lay_out' ? zoom : laidOutZoom;

  const size = useAnimatedStyle(() => ({ width: `${ownZoom.get() * 100}%` }));
  const position = useAnimatedStyle(() => {
    const scaleX = zoom.get() / ownZoom.get();
    return underPinch === 'hide' && scaleX !== 1
      ? { opacity: 0 }
      : { opacity: 1, transform: [{ translateX: -scroll.get() }, { scaleX }] };
  });

  return (
    <Animated.View aria-hidden style={[LAYER, size, position]}>
      {children}
    </Animated.View>
  );
}
