import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

type PersonSummaryProps = { displayName: string; email: string };

/** A large avatar above a person's name and email address. */
export function PersonSummary({ displayName, email }: PersonSummaryProps) {
  return (
    <View style={styles.summary}>
      <Avatar name={displayName} size={80} />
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
