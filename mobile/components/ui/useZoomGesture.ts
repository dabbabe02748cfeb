import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDialogSize } from './useDialogSize';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

/** Limits `offset` so that content of `length`, magnified by `scale`, still covers the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch, double-tap and pan for full-window content. A vertical drag at scale 1 calls `onDismiss`. */
export function useZoomGesture(onDismiss: () => void) {
  const { width, height } = useDialogSize();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    offsetX.set(clampOffset(offsetX.get() * ratio, width, nextScale));
    offsetY.set(clampOffset(offsetY.get() * ratio, height, nextScale));
    scale.set(nextScale);
  });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const nextOffsetY = offsetY.get() + changeY;
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(scale.get() === 1 ? nextOffsetY : clampOffset(nextOffsetY, height, scale.get()));
    })
    .onEnd(() => {
      if (scale.get() > 1) return;
      if (Math.abs(offsetY.get()) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming((width / 2 - x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (nextScale - 1)));
      scale.set(withTiming(nextScale));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle };
}
