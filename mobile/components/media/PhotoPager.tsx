import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gallery, type GalleryRefType, type SwipeDirection } from 'react-native-zoom-toolkit';

import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { ImageSize } from '@/services/media/types';
import { spacing } from '@/theme';

import { FittedPhoto } from './FittedPhoto';

/** The current photo and one on each side. */
const RENDERED_PHOTO_COUNT = 3;
const MAX_ZOOM = 4;

export type PhotoPagerProps = {
  storageKeys: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

/** Shows one photo at a time. A swipe changes it, or closes downwards; a pinch or double tap zooms. */
export function PhotoPager({ storageKeys, index, onIndexChange, onClose }: PhotoPagerProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const windowSize = useWindowDimensions();
  const [containerSize, setContainerSize] = useState<ImageSize>(windowSize);
  // The gallery keeps the callback from its first render.
  const handleIndexChange = useLatestCallback(onIndexChange);

  useEffect(() => galleryRef.current?.setIndex(index), [index]);

  const renderPhoto = useCallback(
    (storageKey: string) => <FittedPhoto storageKey={storageKey} containerSize={containerSize} />,
    [containerSize],
  );

  function handleSwipe(direction: SwipeDirection) {
    if (direction === 'down') onClose();
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Photo ${index + 1}`}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
      style={styles.container}
    >
      <Gallery
        ref={galleryRef}
        data={storageKeys}
        keyExtractor={(storageKey) => storageKey}
        renderItem={renderPhoto}
        initialIndex={index}
        windowSize={RENDERED_PHOTO_COUNT}
        maxScale={MAX_ZOOM}
        gap={spacing.lg}
        onIndexChange={handleIndexChange}
        onSwipe={handleSwipe}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
