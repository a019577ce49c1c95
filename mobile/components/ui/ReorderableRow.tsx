import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

/** Less than a scroll view needs, so that the drag starts first. */
const DRAG_START_DISTANCE = 4;

type RowPosition = { index: number; rowCount: number; onMove: (toIndex: number) => void };
type RowState = RowPosition & { gesture: PanGesture; isDragged: boolean };

/** Connects a `ReorderHandle` to its row. */
export const ReorderableRowContext = createContext<RowState | null>(null);

type ReorderableRowProps = RowPosition & {
  /** How far the row moves to make room for the dragged one, or null while none is dragged. */
  shift: number | null;
  onResize: (height: number) => void;
  onDrag: (offset: number) => void;
  onDrop: (offset: number) => void;
  children: ReactNode;
};

/** One row of a `ReorderableList`. It holds the drag offset, so that a drag renders no other row. */
export function ReorderableRow({
  shift,
  onResize,
  onDrag,
  onDrop,
  children,
  ...position
}: ReorderableRowProps) {
  const [dragOffset, setDragOffset] = useState<number | null>(null);
  const isDragged = dragOffset !== null;

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_START_DISTANCE)
    .withTestId(`reorder-${position.index}`)
    .onUpdate(({ translationY }) => {
      setDragOffset(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isComplete) => {
      setDragOffset(null);
      onDrop(isComplete ? translationY : 0);
    });

  return (
    <Animated.View
      onLayout={(event) => onResize(event.nativeEvent.layout.height)}
      style={[
        { transform: [{ translateY: dragOffset ?? shift ?? 0 }] },
        isDragged && styles.dragged,
        !isDragged &&
          shift !== null && { transitionProperty: 'transform', transitionDuration: 150 },
      ]}
    >
      <ReorderableRowContext value={{ ...position, gesture, isDragged }}>
        {children}
      </ReorderableRowContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dragged: { zIndex: 1, opacity: 0.9 },
});
