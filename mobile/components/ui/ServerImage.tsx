import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { createImageSource } from '@/services/media/imageSource';

type ServerImageProps = Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'onLoad'> & {
  /** A path, never a URL, so that the session token cannot be sent to another host. */
  path: string;
  /** Shown in place of an image that failed to load. */
  fallback?: ReactNode;
};

/** Fills its parent with an image from our server, requested with the session token. */
export function ServerImage({ path, fallback, ...imageProps }: ServerImageProps) {
  // On web, expo-image downloads the image again whenever `source` is a new object.
  const source = useMemo(() => createImageSource(path), [path]);
  // A failed image is requested again when the connection returns.
  const attemptKey = `${path}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (failedAttemptKey === attemptKey) return fallback;
  if (failedAttemptKey !== null) setFailedAttemptKey(null);

  return (
    <Image
      source={source}
      recyclingKey={path}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      draggable={false}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
