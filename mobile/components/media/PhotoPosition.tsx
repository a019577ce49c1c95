import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { useArrowKeys } from './useArrowKeys';

type PhotoPositionProps = {
  index: number;
  loadedCount: number;
  totalCount: number;
  onIndexChange: (index: number) => void;
};

/** "3 of 12" between two arrows, for those who cannot swipe. */
export function PhotoPosition({
  index,
  loadedCount,
  totalCount,
  onIndexChange,
}: PhotoPositionProps) {
  const canMoveBy = (offset: number) => index + offset >= 0 && index + offset < loadedCount;

  function moveBy(offset: number) {
    if (canMoveBy(offset)) onIndexChange(index + offset);
  }
  useArrowKeys(moveBy);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        iconSize={18}
        label="Previous photo"
        tone="default"
        disabled={!canMoveBy(-1)}
        onPress={() => moveBy(-1)}
      />
      <Text bold variant="label" aria-live="polite" maxFontSizeMultiplier={1.2} style={styles.text}>
        {index + 1} of {totalCount}
      </Text>
      <IconButton
        icon="chevron-forward"
        iconSize={18}
        label="Next photo"
        tone="default"
        disabled={!canMoveBy(1)}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { fontVariant: ['tabular-nums'] },
});
