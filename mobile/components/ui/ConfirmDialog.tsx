import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/services/api/errors';
import { radius, sizes, spacing, useTheme } from '@/theme';

import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { usePendingAction } from './usePendingAction';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
};

/** A centered dialog that asks before an action, and shows its progress and failure. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { colors } = useTheme();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isPending, runAction } = usePendingAction(async () => {
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  function handleCancel() {
    if (!isPending) onClose();
  }

  return (
    <Overlay
      isOpen={isOpen}
      label={title}
      position="center"
      onClose={handleCancel}
      onClosed={() => setErrorMessage(null)}
    >
      <View
        onAccessibilityEscape={handleCancel}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          {errorMessage !== null && <Banner tone="danger" title={errorMessage} />}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel}
              disabled={isPending}
              onPress={handleCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={runAction}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexShrink: 1,
    borderRadius: radius.dialog,
    borderWidth: 1,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: 104, maxWidth: '100%' },
});
