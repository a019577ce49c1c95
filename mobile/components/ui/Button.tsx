import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type Colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

type ButtonProps = {
  label: string;
  /** While a returned promise is pending, the button behaves as if `isLoading` were set. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** The optional action of a banner, a section header or an empty state. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;

/** A labelled button that shows progress and ignores presses until it has finished. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { isPending, runAction } = usePendingAction(onPress);
  const { color, ...boxColors } = getVariantColors(colors, variant);
  const isBusy = isLoading || isPending;
  const isLink = variant === 'link';

  function handlePress() {
    if (!isBusy) void runAction();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, !isLink && styles.box, boxColors, style]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={isLink ? 16 : 20} color={color} />}
        <Text bold variant={isLink ? 'label' : 'body'} color={color} style={styles.label}>
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

function getVariantColors(colors: Colors, variant: ButtonVariant) {
  switch (variant) {
    case 'primary':
      return {
        color: colors.onPrimary,
        backgroundColor: colors.primary,
        borderColor: colors.primary,
      };
    case 'secondary':
      return { color: colors.primary, backgroundColor: colors.surface, borderColor: colors.border };
    case 'danger':
      return {
        color: colors.danger,
        backgroundColor: colors.dangerTint,
        borderColor: colors.danger,
      };
    case 'link':
      return { color: colors.primary };
  }
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { opacity: 0 },
});
