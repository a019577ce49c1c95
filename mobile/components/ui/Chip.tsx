import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A property color that fills the chip while it is selected. Defaults to the primary color. */
  color?: string;
  role?: 'checkbox' | 'radio';
};

/** A selectable pill, which is filled and has a check mark while it is selected. */
export function Chip({ label, isSelected, onPress, color, role = 'checkbox' }: ChipProps) {
  const { colors } = useTheme();
  const fillColor = color ?? colors.primary;
  const selectedTextColor = color ? colors.onProperty : colors.onPrimary;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: fillColor, borderColor: fillColor }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {isSelected && <Icon name="checkmark" size={14} color={selectedTextColor} />}
        <Text
          bold
          variant="label"
          numberOfLines={1}
          color={isSelected ? selectedTextColor : colors.text}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, maxWidth: 200, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
