import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getToneColors, radius, sizes, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `filled` is the round add button. */
  variant?: 'plain' | 'filled' | 'tinted';
  tone?: Tone;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A button that shows only an icon, plain or on a circle. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'primary',
  iconSize = variant === 'tinted' ? 18 : 24,
  disabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(colors, tone);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.circle,
          variant === 'filled' && [styles.filled, { backgroundColor: foreground }],
          variant === 'tinted' && { backgroundColor: background },
        ]}
      >
        <Icon
          name={icon}
          size={iconSize}
          color={variant === 'filled' ? colors.onPrimary : foreground}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { width: 40, height: 40 },
});
