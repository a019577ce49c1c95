import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

type StepperProps = {
  label: string;
  /** Muted text after the label, such as a unit price. */
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

/** A row that changes an integer between `min` and `max`. */
export function Stepper({ label, hint, value, min, max, onChange }: StepperProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="label" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="remove-circle-outline"
        iconSize={30}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        bold
        accessibilityLiveRegion="polite"
        aria-label={`${label}: ${value}`}
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="add-circle-outline"
        iconSize={30}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  value: { minWidth: 22, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
