import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReactionBar } from '@/components/content/ReactionBar';
import { MemberAvatar } from '@/components/member/MemberAvatar';
import { Text } from '@/components/ui/Text';
import type { Photo } from '@/services/api/generated';
import { centeredColumn, spacing } from '@/theme';
import { toDeviceDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';

/** Who added a photo, its date and its reactions, which `children` follow. */
export function PhotoCaption({ photo, children }: { photo: Photo; children?: ReactNode }) {
  const date = formatDate(photo.takenAt ?? toDeviceDate(photo.createdAt), { withYear: true });
  return (
    <View style={styles.caption}>
      <View style={styles.uploader}>
        <MemberAvatar userId={photo.uploaderId} name={photo.uploaderDisplayName} />
        <View style={styles.text}>
          <Text bold numberOfLines={1}>
            {photo.uploaderDisplayName}
          </Text>
          <Text variant="label" tone="muted">
            {photo.takenAt ? 'Taken' : 'Added'} {date}
          </Text>
        </View>
      </View>
      <ReactionBar
        key={photo.id}
        target={{ targetType: 'photo', targetId: photo.id }}
        reactions={photo.reactions}
      >
        {children}
      </ReactionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    ...centeredColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  uploader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
