import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { findDropIndex } from '@/utils/dropIndex';

import { ReorderableRow } from './ReorderableRow';

const ROW_GAP = spacing.md;

type ReorderableListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** The row must contain a `ReorderHandle`. */
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/**
 * Rows of any height that are reordered by their handles. Only a handle takes the drag, so the list
 * can sit in a scrolling form and hold text fields.
 */
export function ReorderableList<Item>({
  items,
  getKey,
  renderItem,
  onMove,
}: ReorderableListProps<Item>) {
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const rowHeights = items.map((item) => (heightsByKey[getKey(item)] ?? 0) + ROW_GAP);

  function previewDrop(fromIndex: number, offset: number) {
    const toIndex = findDropIndex(rowHeights, fromIndex, offset);
    if (toIndex !== drag?.toIndex) setDrag({ fromIndex, toIndex });
  }

  function dropRow(fromIndex: number, offset: number) {
    const toIndex = findDropIndex(rowHeights, fromIndex, offset);
    setDrag(null);
    if (toIndex !== fromIndex) onMove(fromIndex, toIndex);
  }

  function getShift(index: number) {
    if (!drag) return null;
    const draggedHeight = rowHeights[drag.fromIndex] ?? 0;
    if (drag.fromIndex < index && index <= drag.toIndex) return -draggedHeight;
    if (drag.toIndex <= index && index < drag.fromIndex) return draggedHeight;
    return 0;
  }

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <ReorderableRow
          key={getKey(item)}
          index={index}
          rowCount={items.length}
          shift={getShift(index)}
          onResize={(height) =>
            setHeightsByKey((heights) => ({ ...heights, [getKey(item)]: height }))
          }
          onDrag={(offset) => previewDrop(index, offset)}
          onDrop={(offset) => dropRow(index, offset)}
          onMove={(toIndex) => onMove(index, toIndex)}
        >
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps a dragged row above whatever follows the list.
  list: { gap: ROW_GAP, zIndex: 1 },
});
