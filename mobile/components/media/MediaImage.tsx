import type { ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ServerImage } from '@/components/ui/ServerImage';
import type { MediaSize } from '@/services/api/generated';
import { useTheme } from '@/theme';
import { getMediaPath } from '@/utils/mediaPath';

type MediaImageProps = {
  storageKey: string;
  size?: MediaSize;
  /** The accessible name. Omit it inside a button that has its own. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Gives the image its size. */
  style: StyleProp<ViewStyle>;
};

/** An uploaded photo, on a plain tile. Its thumbnail shows until a `size` of `full` has loaded. */
export function MediaImage({
  storageKey,
  size = 'thumbnail',
  label,
  contentFit,
  style,
}: MediaImageProps) {
  const { colors } = useTheme();
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.tile, { backgroundColor: colors.border }, style]}
    >
      <ServerImage
        path={getMediaPath(storageKey, 'thumbnail')}
        contentFit={contentFit}
        fallback={<Icon name="cloud-offline-outline" size={24} tone="muted" />}
      />
      {size === 'full' && (
        <ServerImage path={getMediaPath(storageKey, size)} contentFit={contentFit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
