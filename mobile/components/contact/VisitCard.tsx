import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/member/MemberAvatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Visit } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';

type VisitCardProps = {
  visit: Visit;
  /** Offers editing for other people's visits too. */
  canManage: boolean;
  onEdit: () => void;
};

export function VisitCard({ visit, canManage, onEdit }: VisitCardProps) {
  const isOwn = useCurrentUser().id === visit.userId;
  const dateText = formatDate(visit.date, { withYear: true });
  return (
    <Card style={styles.card}>
      <ListRow
        title={dateText}
        subtitle={`Added by ${isOwn ? 'you' : visit.displayName}`}
        leading={<MemberAvatar userId={visit.userId} name={visit.displayName} />}
        control={
          (isOwn || canManage) && (
            <IconButton
              icon="pencil"
              iconSize={18}
              label={`Edit visit on ${dateText}`}
              onPress={onEdit}
            />
          )
        }
      />
      {visit.note ? (
        <Text selectable style={styles.note}>
          {visit.note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  note: { marginBottom: spacing.md },
});
