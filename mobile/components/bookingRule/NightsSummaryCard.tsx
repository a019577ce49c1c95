import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { typography } from '@/theme';

type NightsSummaryCardProps = {
  caption: string;
  nightCount: number;
  /** What `nightCount` is a part of, if anything. */
  totalCount: number | undefined;
  /** Ends the sentence, as in "5 of 7 nights used". */
  suffix: string;
  color: string | undefined;
};

/** The signed-in member's own nights, in large figures. */
export function NightsSummaryCard({
  caption,
  nightCount,
  totalCount,
  suffix,
  color,
}: NightsSummaryCardProps) {
  return (
    <Card edgeColor={color} style={styles.card}>
      <Text variant="overline" tone="muted">
        {caption}
      </Text>
      <Text tone="muted" style={styles.figures}>
        <Text variant="title">{totalCount ? `${nightCount} of ${totalCount}` : nightCount}</Text>
        {` ${(totalCount ?? nightCount) === 1 ? 'night' : 'nights'} ${suffix}`}
      </Text>
      {totalCount ? (
        <ProgressBar label="Your nights" value={nightCount} max={totalCount} color={color} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  figures: { lineHeight: typography.title.lineHeight },
});
