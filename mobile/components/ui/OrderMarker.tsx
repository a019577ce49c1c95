import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const ORDER_MARKER_SIZE = 36;

type OrderMarkerProps = {
  /** The row's number, or an icon. */
  content: number | IconName;
  tone?: 'primary' | 'success' | 'muted';
};

/** The circle at the start of a row in a numbered list. */
export function OrderMarker({ content, tone = 'primary' }: OrderMarkerProps) {
  const { colors } = useTheme();
  const { color, backgroundColor } = {
    primary: { color: colors.primary, backgroundColor: colors.primaryTint },
    success: { color: colors.onPrimary, backgroundColor: colors.success },
    muted: { color: colors.textMuted, backgroundColor: colors.background },
  }[tone];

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
    width: ORDER_MARKER_SIZE,
    height: ORDER_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
