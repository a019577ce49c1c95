import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

type SectionHeaderProps = { title: string; action?: ButtonAction };

/** A heading with an optional link at its right. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // The action's touch target extends into the gaps around the header.
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { alignItems: 'flex-end' },
});
