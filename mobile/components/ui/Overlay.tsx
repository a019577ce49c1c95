import { useIsFocused } from 'expo-router';
import { createContext, use, useId, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { useModalQueue } from './useModalQueue';

const WINDOW_FOCUS_DELAY_MS = 100;

const ParentIdContext = createContext<string | null>(null);

type OverlayProps = {
  isOpen: boolean;
  /** The accessible name. */
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
};

/** The modal and backdrop under every sheet and dialog. */
export function Overlay({ isOpen, label, position, onClose, onClosed, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const id = useId();
  const parentId = use(ParentIdContext);
  // A push or a link can cover the screen. Android then drops its modal without an event.
  const isSuspended = !useIsFocused();
  const { isVisible, hasChild, handleDismiss } = useModalQueue({
    id,
    parentId,
    isOpen,
    isSuspended,
    onClosed,
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      // In a browser, a covered modal loses its role, and the child is rendered outside it.
      aria-hidden={Platform.OS === 'web' && hasChild}
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onShow={Platform.OS === 'android' ? refocusInput : undefined}
      onRequestClose={onClose}
      onDismiss={handleDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        {/* On Android a modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[styles.frame, styles[position], { paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <ParentIdContext value={id}>{children}</ParentIdContext>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Android opens no keyboard for `autoFocus`, which runs before the modal's window has focus. */
function refocusInput() {
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput();
    input?.blur();
    input?.focus();
  }, WINDOW_FOCUS_DELAY_MS);
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  frame: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: spacing.xl },
});
