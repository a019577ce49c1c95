import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { useInputStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type PickerButtonProps = {
  /** The accessible name. */
  label: string;
  error?: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** An outlined box that shows a value and opens its picker. `FieldButton` adds a visible label. */
export function PickerButton({
  label,
  error,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
}: PickerButtonProps) {
  const inputStyle = useInputStyle(error);
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[inputStyle, styles.button]}
    >
      <Text tone={valueText ? 'default' : 'muted'} numberOfLines={2} style={styles.value}>
        {text}
      </Text>
      <Icon name={icon} size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
