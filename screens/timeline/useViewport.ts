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
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOST_ZOOM = 8;
const BUTTON_ZOOM = 2;
/** Most of a roast happens in its last hour, so the buttons zoom on serving time. */
const BUTTON_FOCUS = 0.93;
const DRAG_STARTS_AT = 8;
const PAGE_MARGINS = 40;

/**
 * Zoom and scroll, kept on the UI thread. As a map does, the chart only
 * stretches under a pinch, and is laid out afresh when the fingers lift.
 */
export function useViewport() {
  const [width, setWidth] = useState(
    useWindowDimensions().width - PAGE_MARGINS,
  );
  const [settledZoom, setSettledZoom] = useState(1);
  const zoom = useSharedValue(1);
  const laidOutZoom = useSharedValue(1);
  const scroll = useSharedValue(0);
  /** How far along the chart a finger came down, from 0 to 1, unless it went on to drag. */
  const touch = useSharedValue<number | 'dragged' | null>(null);

  function farthest() {
    'worklet';
    return (zoom.get() - 1) * width;
  }

  function zoomAround(factor: number, focus: number) {
    'worklet';
    const before = zoom.get();
    const after = clamp(before * factor, 1, MOST_ZOOM);
    zoom.set(after);
    scroll.set(
      clamp(
        ((scroll.get() + focus) * after) / before - focus,
        0,
        (after - 1) * width,
      ),
    );
    return after;
  }

  function settleAt(newZoom: number) {
    'worklet';
    laidOutZoom.set(newZoom);
    scheduleOnRN(setSettledZoom, newZoom);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      'worklet';
      zoomAround(scaleChange, focalX);
    },
    onDeactivate: () => {
      'worklet';
      settleAt(zoom.get());
    },
  });
  const pan = usePanGesture({
    activeOffsetX: [-DRAG_STARTS_AT, DRAG_STARTS_AT],
    maxPointers: 1,
    onBegin: ({ x }) => {
      'worklet';
      cancelAnimation(scroll);
      touch.set((scroll.get() + x) / (zoom.get() * width));
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      touch.set('dragged');
      scroll.set(clamp(scroll.get() - changeX, 0, farthest()));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      scroll.set(withDecay({ velocity: -velocityX, clamp: [0, farthest()] }));
    },
  });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen reports no width.
    if (layout.width > 0 && layout.width !== width) {
      scroll.set((scroll.get() * layout.width) / width);
      setWidth(layout.width);
    }
  }

  const zoomBy = (factor: number) => () =>
    settleAt(zoomAround(factor, BUTTON_FOCUS * width));
  const [motion] = useState({ zoom, laidOutZoom, scroll, touch });

  return {
    gesture: useSimultaneousGestures(pinch, pan),
    motion,
    trackWidth: width * settledZoom,
    onLayout,
    zoomIn: zoomBy(BUTTON_ZOOM),
    zoomOut: zoomBy(1 / BUTTON_ZOOM),
  };
}

export type Viewport = ReturnType<typeof useViewport>;
