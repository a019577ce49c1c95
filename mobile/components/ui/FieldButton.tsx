import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Field, useInputStyle, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type FieldButtonProps = FieldProps & {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field that shows its value and opens a picker when pressed. */
export function FieldButton({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: FieldButtonProps) {
  const inputStyle = useInputStyle(fieldProps.error);
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[inputStyle, styles.button]}
      >
        <Text tone={valueText ? 'default' : 'muted'} numberOfLines={1} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} size={18} tone="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
