import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { hasMouse } from '@/utils/pointer';

const DRAG_START_DISTANCE = 6;
const SCROLL_START_DISTANCE = 10;
/** Leaves time to read the value after a short tap. */
const HIDE_DELAY_MS = 2000;

/** Tracks the x of a finger or mouse over a chart, and leaves vertical drags to the page. */
export function useChartCursor(testId: string) {
  const [cursor, setCursor] = useState<{ x: number; isReleased: boolean }>();

  useEffect(() => {
    if (!cursor?.isReleased) return;
    const timer = setTimeout(() => setCursor(undefined), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cursor]);

  const moveCursor = ({ x }: { x: number }) => setCursor({ x, isReleased: false });

  const drag = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .onBegin(moveCursor)
    .onUpdate(moveCursor)
    .onFinalize(() => setCursor((current) => current && { ...current, isReleased: true }));

  const hover = Gesture.Hover()
    .enabled(hasMouse)
    .runOnJS(true)
    .onUpdate(moveCursor)
    .onFinalize(() => setCursor(undefined));

  return { cursorX: cursor?.x, gesture: Gesture.Simultaneous(drag, hover) };
}
