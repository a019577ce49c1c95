import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  style?: StyleProp<ViewStyle>;
};

/** Switches between a few views. It fills a column's width and fits its labels in a row. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.control, style]}>
      <View
        style={[styles.track, { backgroundColor: colors.background, borderColor: colors.border }]}
      />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <Text
                bold
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                color={isSelected ? colors.onPrimary : colors.text}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  // The track is drawn shorter than the touch targets on top of it.
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  target: { flexGrow: 1, flexShrink: 1, height: sizes.touchTarget, justifyContent: 'center' },
  segment: {
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: 6,
    overflow: 'hidden',
  },
});
