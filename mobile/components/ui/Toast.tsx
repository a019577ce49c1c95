import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
} as const;

type Toast = { message: string; tone: keyof typeof ICONS };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` for a few seconds. An open sheet covers it, so use a `Banner` there. */
export function showToast(message: string, tone: Toast['tone'] = 'success') {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Draws the current toast. The root layout renders it once. */
export function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  useEffect(() => hideToast, []);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(200)}
        style={[
          styles.toast,
          { backgroundColor: toast.tone === 'danger' ? colors.danger : colors.text },
        ]}
      >
        <Icon name={ICONS[toast.tone]} color={colors.surface} />
        <Text bold variant="label" color={colors.surface} style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  message: { flexShrink: 1 },
});
