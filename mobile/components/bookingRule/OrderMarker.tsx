import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { PickingGroup } from '@/services/api/generated';
import { radius, useTheme } from '@/theme';

type OrderMarkerProps = {
  /** A position in the picking order, or an icon. */
  content: number | IconName;
  status?: PickingGroup['windowStatus'];
};

/** The circle at the start of a row in the picking order. */
export function OrderMarker({ content, status = 'upcoming' }: OrderMarkerProps) {
  const { colors } = useTheme();
  const { color, backgroundColor } = {
    upcoming: { color: colors.primary, backgroundColor: colors.primaryTint },
    open: { color: colors.onPrimary, backgroundColor: colors.success },
    closed: { color: colors.textMuted, backgroundColor: colors.background },
  }[status];

  return (
    <View style={[styles.circle, { backgroundColor }]}>
      {typeof content === 'number' ? (
        <Text bold variant="label" color={color} maxFontSizeMultiplier={1.4}>
          {content}
        </Text>
      ) : (
        <Icon name={content} size={18} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
