import { use, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { sizes } from '@/theme';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { Icon } from './Icon';
import { ReorderableRowContext } from './ReorderableRow';
import { Touchable } from './Touchable';

type ReorderHandleProps = {
  /** Names the row, such as "Step 2". */
  label: string;
};

/** Drags its row of a `ReorderableList`. A tap offers the same moves without dragging. */
export function ReorderHandle({ label }: ReorderHandleProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const row = use(ReorderableRowContext);
  if (!row) throw new Error('ReorderHandle must be rendered inside a ReorderableList');
  const { index, rowCount, gesture, isDragged, onMove } = row;

  // A browser reports the end of a mouse drag as a click, which must not open the menu.
  const hasDraggedRef = useRef(false);
  useEffect(() => {
    if (isDragged) hasDraggedRef.current = true;
  }, [isDragged]);

  function moveRow(toIndex: number) {
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${rowCount}`);
  }

  const actions: SheetAction[] = listMoves(index, rowCount - 1).map(({ toIndex, ...move }) => ({
    ...move,
    onPress: () => moveRow(toIndex),
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Touchable
            aria-label={`Move ${label}`}
            disabled={actions.length === 0}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find((action) => action.label === nativeEvent.actionName)?.onPress()
            }
            onPressIn={() => {
              hasDraggedRef.current = isDragged;
            }}
            onPress={() => setIsMenuOpen(!hasDraggedRef.current)}
            style={styles.handle}
          >
            <Icon name="reorder-three" size={26} tone="muted" />
          </Touchable>
        </View>
      </GestureDetector>
      <ActionSheet
        isOpen={isMenuOpen}
        title={label}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

function listMoves(index: number, lastIndex: number) {
  const moves = [
    { label: 'Move to top', icon: 'arrow-up-circle-outline', toIndex: 0, isOffered: index > 1 },
    { label: 'Move up', icon: 'arrow-up', toIndex: index - 1, isOffered: index > 0 },
    { label: 'Move down', icon: 'arrow-down', toIndex: index + 1, isOffered: index < lastIndex },
    {
      label: 'Move to bottom',
      icon: 'arrow-down-circle-outline',
      toIndex: lastIndex,
      isOffered: index < lastIndex - 1,
    },
  ] as const;
  return moves.filter(({ isOffered }) => isOffered);
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
