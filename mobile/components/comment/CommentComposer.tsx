import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { useInputStyle } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing, typography, useTheme } from '@/theme';

import type { CommentDraft } from './useCommentDraft';

/** The field and Send button at the bottom of a `CommentScreen`. */
export function CommentComposer({ draft }: { draft: CommentDraft }) {
  const { colors, scheme } = useTheme();
  const {
    field: { ref, value, onChange },
    formState: { errors, isSubmitting },
  } = useController({ control: draft.form.control, name: 'body' });
  const errorMessage = (errors.body ?? errors.root)?.message;
  const inputStyle = useInputStyle(errorMessage);
  const label = draft.parent ? 'Write a reply' : 'Write a comment';
  const hasText = value.trim() !== '';

  return (
    <View style={styles.composer}>
      {draft.parent && (
        <View style={styles.replyRow}>
          <View style={styles.fill}>
            <Text bold variant="label" numberOfLines={1}>
              Replying to {draft.parent.author.displayName}
            </Text>
            {/* Quoted because the keyboard may cover the comment itself. */}
            <Text variant="label" tone="muted" numberOfLines={2}>
              “{draft.parent.body}”
            </Text>
          </View>
          <IconButton
            icon="close"
            iconSize={20}
            label="Cancel reply"
            tone="muted"
            onPress={draft.cancelReply}
          />
        </View>
      )}
      <View style={styles.inputRow}>
        <TextInput
          ref={ref}
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          readOnly={isSubmitting}
          value={value}
          onChangeText={onChange}
          style={[inputStyle, styles.fill, styles.input, { color: colors.text }]}
        />
        <IconButton
          variant="filled"
          icon={isSubmitting ? 'hourglass-outline' : 'arrow-up'}
          label="Send"
          disabled={!hasText || isSubmitting}
          onPress={draft.submitDraft}
        />
      </View>
      {errorMessage ? (
        <Text role="alert" variant="label" tone="danger">
          {errorMessage}
        </Text>
      ) : null}
      <DiscardGuard hasUnsavedChanges={hasText} />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  fill: { flex: 1 },
  replyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.xs },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingVertical: 10,
    borderRadius: sizes.touchTarget / 2,
    ...typography.body,
    // Makes a browser's text area grow with its text, as a phone's does.
    ...{ fieldSizing: 'content' },
  },
});
