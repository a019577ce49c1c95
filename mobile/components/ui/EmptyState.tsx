import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
};

/** Replaces missing content with an icon, one sentence and the next action. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={56} />
      <View style={styles.text}>
        <Text bold style={styles.centered}>
          {title}
        </Text>
        {message ? (
          <Text variant="label" tone="muted" style={styles.centered}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  text: { gap: spacing.xs, width: '100%', maxWidth: 320 },
  centered: { textAlign: 'center' },
  action: { minWidth: 160 },
});
