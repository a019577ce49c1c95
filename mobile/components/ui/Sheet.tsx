import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { radius, sizes, spacing, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

type SheetProps = {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Called after dismissal, when iOS can present a system picker or share sheet. */
  onClosed?: () => void;
  /** With `false`, the sheet takes its full height and `children` scroll themselves. */
  scrollable?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** A dialog or sheet that opens on top of this one has to be rendered here. */
  children: ReactNode;
};

/** A bottom sheet, which is centered in a wide window. */
export function Sheet({ title, scrollable = true, footer, children, ...overlayProps }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { dragGesture, motionStyle } = useSheetMotion(overlayProps.isOpen, overlayProps.onClose);
  return (
    <Overlay label={title} position={isWide ? 'center' : 'bottom'} {...overlayProps}>
      <Animated.View
        onAccessibilityEscape={overlayProps.onClose}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface },
          isWide ? styles.centered : { paddingBottom: insets.bottom },
          !scrollable && styles.fill,
          motionStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={overlayProps.onClose} />
          </View>
        </GestureDetector>
        {scrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  centered: { maxWidth: sizes.dialogWidth, maxHeight: 680, borderRadius: radius.dialog },
  fill: { flex: 1 },
  title: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
