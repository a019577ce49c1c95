import { StyleSheet, Switch, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
};

/** A list row with the platform's switch. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
  accessibilityLabel = title,
}: SwitchRowProps) {
  const { colors } = useTheme();
  // react-native-web reads activeThumbColor, which defaults to teal, while the switch is on.
  const thumbColors = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  return (
    <View style={styles.row}>
      {/* Enlarges the touch target. Screen readers and keyboards operate the switch itself. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <ListRow title={title} subtitle={subtitle} />
      </Touchable>
      <Switch
        accessible
        accessibilityLabel={accessibilityLabel}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        {...thumbColors}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
