import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Member, MemberNights } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/formatCount';
import { getShortName } from '@/utils/memberNames';

type MemberNightsCardProps = {
  memberNights: MemberNights[];
  /** Those without an entry in `memberNights` are listed with no nights. */
  members: Member[];
  /** The length of a full bar, unless someone holds more. */
  maxNightCount?: number;
  color: string | undefined;
};

/** One bar for each person, most nights first. */
export function MemberNightsCard({
  memberNights,
  members,
  maxNightCount = 0,
  color,
}: MemberNightsCardProps) {
  const currentUserId = useCurrentUser().id;
  const membersWithoutNights = members
    .filter((member) => !memberNights.some(({ userId }) => userId === member.userId))
    .map((member) => ({ ...member, nightCount: 0 }));
  const rows = [...memberNights, ...membersWithoutNights].sort(
    (first, second) => second.nightCount - first.nightCount,
  );
  const barMax = Math.max(maxNightCount, ...rows.map(({ nightCount }) => nightCount));

  return (
    <Card style={styles.card}>
      {rows.map((row) => {
        const name = row.userId === currentUserId ? 'You' : getShortName(row, rows);
        const label = `${name}: ${formatCount(row.nightCount, 'night')}`;
        return (
          <View key={row.userId} accessible role="img" aria-label={label} style={styles.row}>
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <View aria-hidden style={styles.bar}>
              <ProgressBar label={name} value={row.nightCount} max={barMax} color={color} />
            </View>
            <Text bold variant="label" style={styles.count}>
              {row.nightCount}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '24%', minWidth: 100 },
  bar: { flex: 1 },
  count: { minWidth: 26, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
