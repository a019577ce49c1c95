import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Badge } from './Badge';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type TileCardProps = {
  icon: IconName;
  color?: string;
  title: string;
  subtitle: string;
  /** Says what needs attention. */
  badge?: string;
  onPress: () => void;
};

/** One cell of a `TileGrid`: an icon tile above a title and subtitle. */
export function TileCard({ icon, color, title, subtitle, badge, onPress }: TileCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <IconTile icon={icon} color={color} size={48} />
        {badge ? <Badge tone="danger" label={badge} /> : null}
      </View>
      <Text bold numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <Text variant="label" tone="muted" numberOfLines={3}>
        {subtitle}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginRight: -spacing.sm,
  },
  title: { marginTop: spacing.md },
});
