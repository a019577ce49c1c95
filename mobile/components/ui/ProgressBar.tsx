import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, useTheme } from '@/theme';

type ProgressBarProps = {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
};

/** A bar that is filled to `value` out of `max`. */
export function ProgressBar({ label, value, max, color, style }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%' },
});
