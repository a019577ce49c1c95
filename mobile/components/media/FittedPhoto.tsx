import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { EmptyState } from '@/components/ui/EmptyState';
import { ServerImage } from '@/components/ui/ServerImage';
import type { ImageSize } from '@/services/media/types';
import { getMediaPath } from '@/utils/mediaPath';

type FittedPhotoProps = { storageKey: string; containerSize: ImageSize };

/** A whole photo, as large as fits. Its cached thumbnail shows until the full size arrives. */
export function FittedPhoto({ storageKey, containerSize }: FittedPhotoProps) {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  // The exact size stops a zoomed photo from being dragged beyond its edges.
  const { width, height } = aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize;
  return (
    <View style={[styles.frame, { width, height }]}>
      <ServerImage
        path={getMediaPath(storageKey, 'thumbnail')}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        fallback={<EmptyState icon="cloud-offline" title="This photo couldn’t load" />}
      />
      <ServerImage
        path={getMediaPath(storageKey, 'full')}
        contentFit="contain"
        allowDownscaling={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});
