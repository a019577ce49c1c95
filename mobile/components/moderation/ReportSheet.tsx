import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useCreateReport } from '@/hooks/useReports';
import { spacing } from '@/theme';
import type { ContentTarget } from '@/utils/contentTarget';

const COMMON_REASONS = ['Unkind', 'Too private', 'Spam'];

type ReportSheetProps = {
  isOpen: boolean;
  target: ContentTarget;
  onReported: () => void;
  onClose: () => void;
};

/** Asks for a reason, and reports `target`. */
export function ReportSheet({ isOpen, target, onReported, onClose }: ReportSheetProps) {
  const createReport = useCreateReport();
  const form = useForm({ defaultValues: { reason: '' } });
  const currentReason = useWatch({ control: form.control, name: 'reason' });
  // A common reason replaces the field's text, so none is offered once the user has typed their own.
  const hasTypedReason = currentReason !== '' && !COMMON_REASONS.includes(currentReason);

  async function handleSubmit(body: { reason: string }) {
    await createReport.mutateAsync({ path: target, body });
    onReported();
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title={`Report this ${target.targetType}`}
      form={form}
      submitLabel="Send report"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text tone="muted">
        You won’t see it again. An admin of the author’s family decides whether to remove it for
        everyone. Your name is never shown to the author or to another family.
      </Text>
      <FormTextField control={form.control} name="reason" label="What’s wrong?" multiline />
      {!hasTypedReason && (
        <View role="radiogroup" aria-label="Common reasons" style={styles.reasons}>
          {COMMON_REASONS.map((reason) => (
            <Chip
              key={reason}
              role="radio"
              label={reason}
              isSelected={reason === currentReason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
