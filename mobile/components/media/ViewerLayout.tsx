import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { useSharePhoto } from '@/hooks/useSharePhoto';
import { getErrorMessage } from '@/services/api/errors';
import { centeredColumn, photoColors, SchemeOverrideContext, sizes, spacing } from '@/theme';

import { PhotoPager, type PhotoPagerProps } from './PhotoPager';
import { PhotoPosition } from './PhotoPosition';

type ViewerLayoutProps = PhotoPagerProps & {
  /** The number of photos, including those that are not in `storageKeys` yet. */
  totalCount?: number;
  /** A button at the right of the top bar. */
  menu?: ReactNode;
  /** Content under the photo. */
  children?: ReactNode;
};

/** A full-screen photo pager with its top bar, dark in either theme. */
export function ViewerLayout({ totalCount = 0, menu, children, ...pagerProps }: ViewerLayoutProps) {
  const { storageKeys, index, onIndexChange, onClose } = pagerProps;
  const isFocused = useIsFocused();
  const sharePhoto = useSharePhoto();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <SchemeOverrideContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.screen, safeAreaStyle]}>
        <View style={styles.bar}>
          <View style={styles.side}>
            <IconButton icon="close" label="Close photo" tone="default" onPress={onClose} />
          </View>
          {storageKeys.length > 1 && (
            <PhotoPosition
              index={index}
              loadedCount={storageKeys.length}
              totalCount={Math.max(totalCount, storageKeys.length)}
              onIndexChange={onIndexChange}
            />
          )}
          <View style={[styles.side, styles.actions]}>
            <IconButton
              icon="share-outline"
              label="Share photo"
              tone="default"
              disabled={sharePhoto.isPending}
              onPress={() => sharePhoto.mutate(storageKeys[index])}
            />
            {menu}
          </View>
        </View>
        {sharePhoto.isError && (
          <View style={styles.banner}>
            <Banner
              tone="danger"
              title="The photo couldn’t be shared"
              message={getErrorMessage(sharePhoto.error)}
              action={{ label: 'OK', onPress: sharePhoto.reset }}
            />
          </View>
        )}
        <PhotoPager {...pagerProps} />
        {children}
      </View>
    </SchemeOverrideContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: photoColors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: 6,
  },
  side: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 100,
    flexBasis: 2 * sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  actions: { flexShrink: 0, justifyContent: 'flex-end' },
  banner: { ...centeredColumn, paddingHorizontal: spacing.lg },
});
