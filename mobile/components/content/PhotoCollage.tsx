import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/theme';

/** Up to four photos in rows of two. Pressing one opens it full-screen. */
export function PhotoCollage({ storageKeys }: { storageKeys: string[] }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (storageKeys.length === 0) return null;

  // With an odd count, the first photo takes a whole row.
  const firstRowLength = storageKeys.length % 2 === 1 ? 1 : 2;

  function renderRow(rowKeys: string[]) {
    const isWide = rowKeys.length === 1;
    return (
      <View style={styles.row}>
        {rowKeys.map((storageKey) => {
          const index = storageKeys.indexOf(storageKey);
          return (
            <Touchable
              key={storageKey}
              aria-label={`Open photo ${index + 1} of ${storageKeys.length}`}
              onPress={() => setOpenIndex(index)}
              style={styles.tile}
            >
              <MediaImage
                storageKey={storageKey}
                size={isWide ? 'full' : 'thumbnail'}
                style={[styles.image, isWide && styles.wideImage]}
              />
            </Touchable>
          );
        })}
      </View>
    );
  }

  return (
    <View style={styles.collage}>
      {renderRow(storageKeys.slice(0, firstRowLength))}
      {storageKeys.length > firstRowLength && renderRow(storageKeys.slice(firstRowLength))}
      <PhotoViewer
        storageKeys={storageKeys}
        initialIndex={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1 },
  image: { aspectRatio: 16 / 15, borderRadius: radius.control },
  wideImage: { aspectRatio: 3 / 2 },
});
