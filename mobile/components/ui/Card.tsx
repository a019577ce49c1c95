import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Touchable } from './Touchable';

export type CardProps = {
  children: ReactNode;
  /** The color of the left edge, usually a property's. */
  edgeColor?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** A padded surface, which `onPress` turns into a button. */
export function Card({ children, edgeColor, onPress, accessibilityLabel, style }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    edgeColor !== undefined && [styles.edge, { borderLeftColor: edgeColor }],
    style,
  ];

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
  edge: { borderLeftWidth: 4 },
});
