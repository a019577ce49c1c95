import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, useTheme } from '@/theme';

export const TILE_SIZE = 80;
/** How far the remove button's touch target extends beyond the tile. */
const REMOVE_BUTTON_OVERHANG = 16;

type RemovableTileProps = { name: string; onRemove: () => void; children: ReactNode };

/** A square preview with a remove button on its corner. */
export function RemovableTile({ name, onRemove, children }: RemovableTileProps) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.tile, { backgroundColor: colors.border }]}>{children}</View>
      <Touchable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
        <View style={[styles.badge, { backgroundColor: colors.text, borderColor: colors.surface }]}>
          <Icon name="close" size={14} color={colors.surface} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.control, overflow: 'hidden' },
  removeButton: {
    position: 'absolute',
    top: -REMOVE_BUTTON_OVERHANG,
    right: -REMOVE_BUTTON_OVERHANG,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
