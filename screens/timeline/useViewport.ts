import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOST_ZOOM = 8;
const BUTTON_ZOOM = 2;
/** Most of a roast happens in its last hour, so the buttons zoom on serving time. */
const BUTTON_FOCUS = 0.93;
const DRAG_STARTS_AT = 8;

/** Zoom and scroll, kept on the UI thread. React hears only when the zoom has doubled or halved. */
export function useViewport() {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [roughZoom, setRoughZoom] = useState(1);
  const zoom = useSharedValue(1);
  const scroll = useSharedValue(0);
  const wasDragged = useSharedValue(false);

  function farthest(atZoom: number) {
    'worklet';
    return (atZoom - 1) * width;
  }

  function zoomAround(factor: number, focus: number) {
    'worklet';
    const next = clamp(zoom.get() * factor, 1, MOST_ZOOM);
    scroll.set(
      clamp(
        ((scroll.get() + focus) * next) / zoom.get() - focus,
        0,
        farthest(next),
      ),
    );
    zoom.set(next);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      'worklet';
      zoomAround(scaleChange, focalX);
    },
  });
  const pan = usePanGesture({
    activeOffsetX: [-DRAG_STARTS_AT, DRAG_STARTS_AT],
    averageTouches: true,
    onBegin: () => {
      'worklet';
      cancelAnimation(scroll);
      wasDragged.set(false);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      wasDragged.set(true);
      scroll.set(clamp(scroll.get() - changeX, 0, farthest(zoom.get())));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      scroll.set(
        withDecay({ velocity: -velocityX, clamp: [0, farthest(zoom.get())] }),
      );
    },
  });

  useAnimatedReaction(
    () => 2 ** Math.floor(Math.log2(zoom.get())),
    (rough, before) => {
      if (before !== null && rough !== before) {
        scheduleOnRN(setRoughZoom, rough);
      }
    },
  );

  return {
    gesture: useSimultaneousGestures(pinch, pan),
    trackStyle: useAnimatedStyle(() => ({
      width: `${zoom.get() * 100}%`,
      transform: [
        { translateX: -Math.min(scroll.get(), (zoom.get() - 1) * width) },
      ],
    })),
    roughWidth: width * roughZoom,
    wasDragged,
    onLayout: (event: LayoutChangeEvent) =>
      setWidth(event.nativeEvent.layout.width || width),
    zoomIn: () => zoomAround(BUTTON_ZOOM, BUTTON_FOCUS * width),
    zoomOut: () => zoomAround(1 / BUTTON_ZOOM, BUTTON_FOCUS * width),
  };
}

export type Viewport = ReturnType<typeof useViewport>;
