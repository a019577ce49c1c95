import { createContext, use, useId, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { useModalQueue } from './useModalQueue';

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
  const { isVisible, hasChild, handleDismiss } = useModalQueue({ id, parentId, isOpen, onClosed });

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

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  frame: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: spacing.xl },
});
