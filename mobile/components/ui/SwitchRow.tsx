import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ListRow } from './ListRow';
import { Switch } from './Switch';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
};

/** A list row with the platform's switch. */
export function SwitchRow({
  title,
  subtitle,
  leading,
  value,
  onChange,
  disabled,
  accessibilityLabel = title,
}: SwitchRowProps) {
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
        <ListRow title={title} subtitle={subtitle} leading={leading} />
      </Touchable>
      <Switch label={accessibilityLabel} value={value} onChange={onChange} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
