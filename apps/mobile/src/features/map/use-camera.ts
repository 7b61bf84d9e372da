import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationMs } from '../../ui/tokens';
import {
  getFitCamera,
  getFitScale,
  getInitialCamera,
  getOffsetRange,
  MAX_SCALE,
  zoomCamera,
} from './camera';
import type { Size } from './geometry';
import type { MapLayout } from './map-layout';

const MIN_SCALE = 0.5;
const PAN_RELEASE_WINDOW_MS = 150;

interface CameraControl {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** True while the whole map is shown at a scale that is too small to read. */
  isOverview: boolean;
  /** Fits the map to the screen, or returns from the overview to the initial camera. */
  toggleOverview: () => void;
  /** A node moves along with the pointer, so the release that ends a pan can arrive as its press. */
  isPanRelease: () => boolean;
}

/** Pans and zooms on the UI thread. A change to `layout` leaves the camera where it is. */
export function useCamera(layout: MapLayout, viewport: Size): CameraControl {
  const { fontScale } = useWindowDimensions();
  const [initialCamera] = useState(() => getInitialCamera(layout, viewport, fontScale));
  const [isOverview, setIsOverview] = useState(false);
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const panEndTimeMs = useSharedValue(0);
  // The worklets capture only the size, so that the nodes are not copied to the UI thread.
  const map = { width: layout.width, height: layout.height };

  const getRanges = () => {
    'worklet';
    return {
      x: getOffsetRange(map.width * scale.get(), viewport.width),
      y: getOffsetRange(map.height * scale.get(), viewport.height),
    };
  };

  const panGesture = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      cancelAnimation(x);
      cancelAnimation(y);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const ranges = getRanges();
      x.set(clamp(x.get() + changeX, ranges.x[0], ranges.x[1]));
      y.set(clamp(y.get() + changeY, ranges.y[0], ranges.y[1]));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const ranges = getRanges();
      panEndTimeMs.set(Date.now());
      x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
      y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
    },
    testID: 'map.pan',
  });

  const pinchGesture = usePinchGesture({
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsOverview, false);
    },
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      const minScale = Math.min(getFitScale(map, viewport), MIN_SCALE);
      const camera = zoomCamera(
        { x: x.get(), y: y.get(), scale: scale.get() },
        { x: focalX, y: focalY },
        clamp(scale.get() * scaleChange, minScale, MAX_SCALE),
      );
      x.set(camera.x);
      y.set(camera.y);
      scale.set(camera.scale);
    },
    testID: 'map.pinch',
  });

  function toggleOverview(): void {
    const fitCamera = getFitCamera(map, viewport, fontScale);
    const readableCamera = getInitialCamera(layout, viewport, fontScale);
    const camera = isOverview ? readableCamera : fitCamera;
    setIsOverview(camera.scale < readableCamera.scale);
    const timing = { duration: durationMs.medium, easing: Easing.out(Easing.cubic) };
    x.set(withTiming(camera.x, timing));
    y.set(withTiming(camera.y, timing));
    scale.set(withTiming(camera.scale, timing));
  }

  const gesture = useSimultaneousGestures(panGesture, pinchGesture);
  const isPanRelease = () => Date.now() - panEndTimeMs.get() < PAN_RELEASE_WINDOW_MS;
  return { x, y, scale, gesture, isOverview, toggleOverview, isPanRelease };
}
