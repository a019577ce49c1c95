import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

export const SUMMARY_AVATAR_SIZE = 80;

type PersonSummaryProps = { avatar: ReactNode; displayName: string; email: string };

/** A large avatar above a person's name and email address. */
export function PersonSummary({ avatar, displayName, email }: PersonSummaryProps) {
  return (
    <View style={styles.summary}>
      {avatar}
      <Text role="heading" variant="title" style={[styles.text, styles.name]}>
        {displayName}
      </Text>
      <Text selectable tone="muted" style={styles.text}>
        {email}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.md },
  text: { maxWidth: '100%', textAlign: 'center' },
  name: { marginTop: spacing.md },
});
