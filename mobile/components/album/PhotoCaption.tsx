import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/member/MemberAvatar';
import { Text } from '@/components/ui/Text';
import type { Photo } from '@/services/api/generated';
import { centeredColumn, spacing } from '@/theme';
import { toDeviceDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';

/** Who added a photo, and when it was taken or added. */
export function PhotoCaption({ photo }: { photo: Photo }) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { ...centeredColumn, gap: spacing.sm, padding: spacing.lg },
  uploader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
