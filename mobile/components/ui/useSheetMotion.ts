import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const CLOSED_OFFSET = 120;
const DRAG_START_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Slides a sheet in and out, and calls `onClose` when it is dragged down. */
export function useSheetMotion(isOpen: boolean, onClose: () => void) {
  const offset = useSharedValue(CLOSED_OFFSET);
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : Math.max(offset.get(), CLOSED_OFFSET)));
  }, [isOpen, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // `onClose` can leave the sheet open, as a form with unsaved changes does.
      offset.set(withTiming(0));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
    });

  return { dragGesture, motionStyle };
}
