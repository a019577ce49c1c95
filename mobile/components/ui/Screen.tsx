import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumn, sizes, spacing, useTheme } from '@/theme';

import { OfflineNotice } from './OfflineNotice';
import { ScreenFooter } from './ScreenFooter';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the hint or error under the focused field visible too. */
const FOCUSED_FIELD_MARGIN = 56;

type ScreenProps = {
  /** A `ScreenHeader`. A tab has none, because the tab layout draws `AppHeader`. */
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** With `false`, `children` fill the screen without padding, as a virtualized list needs. */
  scrollable?: boolean;
  /** Raises the maximum width to fit two columns. */
  wide?: boolean;
  background?: 'background' | 'surface';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The frame of every screen: safe areas, scrolling, keyboard, maximum width and offline notice. */
export function Screen({
  header,
  footer,
  onRefresh,
  scrollable = true,
  wide,
  background = 'background',
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const paddingTop = isTab || header ? 0 : insets.top;
  const paddingBottom = isTab || footer ? 0 : insets.bottom;
  const columnStyle = [centeredColumn, wide && styles.wide];

  return (
    <View style={[styles.fill, { paddingTop, backgroundColor: colors[background] }]}>
      {header}
      <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <OfflineNotice />
        {scrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
          >
            <View style={[columnStyle, styles.content, contentStyle]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[columnStyle, styles.fill, { paddingBottom }, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? (
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { maxWidth: sizes.wideContentWidth },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
