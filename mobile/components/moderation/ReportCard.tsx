import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkedText } from '@/components/content/LinkedText';
import { PhotoCollage } from '@/components/content/PhotoCollage';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/showErrorToast';
import { showToast } from '@/components/ui/Toast';
import { useAgeText } from '@/hooks/useAgeText';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useResolveReport } from '@/hooks/useReports';
import type { Report, ReportResolution } from '@/services/api/generated';
import { spacing } from '@/theme';

const CONTENT_LABELS = { post: 'Post', photo: 'Album photo', comment: 'Comment' } as const;

/** Reported content with the reason, for an admin to keep or remove. */
export function ReportCard({ report }: { report: Report }) {
  const { author, targetType } = report;
  const resolveReport = useResolveReport();
  const ageText = useAgeText(report.createdAt);
  const [isConfirming, setIsConfirming] = useState(false);
  const reporterText =
    useCurrentUser().id === author.id
      ? 'This is yours, so you aren’t told who reported it'
      : `Reported by ${report.reporterName ?? 'someone outside your family'}`;

  async function handleResolve(status: ReportResolution) {
    await resolveReport.mutateAsync({ path: { reportId: report.id }, body: { status } });
    showToast(`${CONTENT_LABELS[targetType]} ${status}`);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={author.displayName}
        subtitle={CONTENT_LABELS[targetType]}
        leading={<Avatar name={author.displayName} url={author.avatarUrl} />}
      />
      <View style={styles.content}>
        <LinkedText text={report.body} selectable />
        <PhotoCollage storageKeys={report.photoKeys} />
        <Banner
          tone="warning"
          icon="flag"
          title={report.reason}
          message={`${reporterText}\n${ageText}`}
        />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label="Keep"
            onPress={() => handleResolve('kept').catch(showErrorToast)}
            style={styles.button}
          />
          <Button
            variant="danger"
            label="Remove"
            onPress={() => setIsConfirming(true)}
            style={styles.button}
          />
        </View>
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Remove this ${targetType}?`}
        message={`Nobody will see it again, not even ${author.displayName}. This can’t be undone.`}
        confirmLabel="Remove for everyone"
        onConfirm={() => handleResolve('removed')}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  content: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
