import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import { photoColors, SchemeOverrideContext, spacing } from '@/theme';

import { RemovableTile } from './RemovableTile';

/** One tile for each pending upload, with its progress or Retry. */
export function PendingUploadTiles({ uploads }: { uploads: PhotoUploads }) {
  return uploads.pendingUploads.map((upload) => {
    const { uri, fileName } = upload.photo;
    return (
      <RemovableTile
        key={upload.id}
        name={fileName}
        onRemove={() => uploads.removeUpload(upload.id)}
      >
        <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        <SchemeOverrideContext value="dark">
          {upload.errorMessage ? (
            <Touchable
              aria-label={`Retry ${fileName}`}
              onPress={() => uploads.retryUpload(upload)}
              style={styles.scrim}
            >
              <Icon name="refresh" size={22} />
              <Text bold variant="caption">
                Retry
              </Text>
            </Touchable>
          ) : (
            <View style={styles.scrim}>
              <ProgressBar
                label={`Uploading ${fileName}`}
                value={upload.progress}
                max={1}
                style={styles.progress}
              />
            </View>
          )}
        </SchemeOverrideContext>
      </RemovableTile>
    );
  });
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: photoColors.scrim,
  },
  progress: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: photoColors.onScrim,
  },
});
