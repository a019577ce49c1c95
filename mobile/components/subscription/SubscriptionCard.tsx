import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useCurrentGroup } from '@/hooks/useGroups';
import { spacing } from '@/theme';

import { DeviceCalendarSubscription } from './DeviceCalendarSubscription';
import { WebcalSubscription } from './WebcalSubscription';

/** Offers the way of subscribing that works on this platform. */
export function SubscriptionCard({ feedUrl }: { feedUrl: string }) {
  const group = useCurrentGroup();

  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <IconTile icon="calendar" size={48} />
        <Text role="heading" variant="section" style={styles.centered}>
          See stays in your own calendar
        </Text>
        <Text variant="label" tone="muted" style={styles.centered}>
          Every stay in {group.name} shows beside your other plans, and changes follow by
          themselves.
        </Text>
      </View>
      {Platform.OS === 'android' ? (
        <DeviceCalendarSubscription />
      ) : (
        <WebcalSubscription feedUrl={feedUrl} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.sm },
  centered: { textAlign: 'center' },
});
