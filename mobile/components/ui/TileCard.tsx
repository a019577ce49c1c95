import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type TileCardProps = {
  icon: IconName;
  color?: string;
  title: string;
  subtitle: string;
  onPress: () => void;
};

/** One cell of a `TileGrid`: an icon tile above a title and subtitle. */
export function TileCard({ icon, color, title, subtitle, onPress }: TileCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} color={color} size={48} />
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
  title: { marginTop: spacing.md },
});
