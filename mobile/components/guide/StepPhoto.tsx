import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ServerImage } from '@/components/ui/ServerImage';
import { Text } from '@/components/ui/Text';
import { radius, useTheme } from '@/theme';
import { getMediaPath } from '@/utils/mediaPath';

const PLACEHOLDER_ASPECT_RATIO = 4 / 3;
/** Keeps a screenshot from filling the screen. */
const MIN_ASPECT_RATIO = 2 / 3;

/** A step's photo, uncropped, because its subject may be at an edge. */
export function StepPhoto({ storageKey }: { storageKey: string }) {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: colors.background }]}>
      <ServerImage
        path={getMediaPath(storageKey, 'thumbnail')}
        contentFit="contain"
        onLoad={({ source }) =>
          setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))
        }
        fallback={
          <Text variant="label" tone="muted">
            This photo couldn’t load
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
});
