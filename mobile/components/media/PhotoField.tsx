import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { radius, spacing, useTheme } from '@/theme';

import { MediaImage } from './MediaImage';
import { PendingUploadTiles } from './PendingUploadTiles';
import { RemovableTile, TILE_SIZE } from './RemovableTile';
import { UploadBanners } from './UploadBanners';

type PhotoFieldProps = FieldProps & {
  /** The storage keys of the photos that have been uploaded. */
  value: string[];
  onChange: (storageKeys: string[]) => void;
  maxCount: number;
  /** Reports whether a photo is being sent or has failed. Saving then would leave it out. */
  onPendingChange: (hasPendingUploads: boolean) => void;
};

/** A composer's strip of photos, which uploads each one as soon as it is picked. */
export function PhotoField({
  value,
  onChange,
  maxCount,
  onPendingChange,
  ...fieldProps
}: PhotoFieldProps) {
  const { colors } = useTheme();
  // Two uploads can finish before `value` has been rendered with the first.
  const latestValueRef = useRef(value);
  const uploads = usePhotoUploads(({ storageKey }) => {
    latestValueRef.current = [...latestValueRef.current, storageKey];
    onChange(latestValueRef.current);
  });
  const hasPendingUploads = uploads.pendingUploads.length > 0;
  const remainingCount = maxCount - value.length - uploads.pendingUploads.length;
  const reportPending = useEffectEvent(onPendingChange);

  useEffect(() => {
    latestValueRef.current = value;
  }, [value]);

  useEffect(() => {
    if (!hasPendingUploads) return;
    reportPending(true);
    return () => reportPending(false);
  }, [hasPendingUploads]);

  return (
    <Field {...fieldProps}>
      <View style={styles.strip}>
        {value.map((storageKey, index) => (
          <RemovableTile
            key={storageKey}
            name={`photo ${index + 1}`}
            onRemove={() => onChange(value.filter((key) => key !== storageKey))}
          >
            <MediaImage storageKey={storageKey} label={`Photo ${index + 1}`} style={styles.image} />
          </RemovableTile>
        ))}
        <PendingUploadTiles uploads={uploads} />
        {remainingCount > 0 && (
          <Touchable
            aria-label={maxCount === 1 ? 'Add photo' : 'Add photos'}
            onPress={() => uploads.pickPhotos(remainingCount)}
            style={[styles.addButton, { backgroundColor: colors.primaryTint }]}
          >
            <Icon name="image-outline" size={24} tone="primary" />
            <Text bold variant="caption" tone="primary">
              Add
            </Text>
          </Touchable>
        )}
      </View>
      <UploadBanners uploads={uploads} />
    </Field>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingVertical: spacing.xs },
  image: { flex: 1 },
  addButton: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
