import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { PhotoField } from '@/components/media/PhotoField';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { OrderMarker } from '@/components/ui/OrderMarker';
import { ReorderableCard } from '@/components/ui/ReorderableCard';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme';

import type { GuideFormValues } from './guideFormValues';

type StepEditorCardProps = {
  control: Control<GuideFormValues>;
  index: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onUploadingChange: (hasPendingUpload: boolean) => void;
  /** Undefined for a guide's only step. */
  onRemove: (() => void) | undefined;
};

/** One step in the editor: a summary row that expands to its fields. */
export function StepEditorCard({ isExpanded, ...fieldsProps }: StepEditorCardProps) {
  const { control, index, onExpandedChange } = fieldsProps;
  const [text, photoKey] = useWatch({
    control,
    name: [`steps.${index}.text`, `steps.${index}.photoKey`],
  });
  return (
    <ReorderableCard
      name={`Step ${index + 1}`}
      summaryLabel={`Edit step ${index + 1}: ${text}`}
      summary={
        <View style={styles.summary}>
          <OrderMarker content={index + 1} />
          <Text
            variant="label"
            tone={text ? 'default' : 'muted'}
            numberOfLines={2}
            style={styles.text}
          >
            {text || 'New step'}
          </Text>
          {photoKey ? <MediaImage storageKey={photoKey} style={styles.thumbnail} /> : null}
        </View>
      }
      isExpanded={isExpanded}
      onToggle={() => onExpandedChange(!isExpanded)}
    >
      <StepFields {...fieldsProps} />
    </ReorderableCard>
  );
}

function StepFields({
  control,
  index,
  onExpandedChange,
  onUploadingChange,
  onRemove,
}: Omit<StepEditorCardProps, 'isExpanded'>) {
  const { field: photo, fieldState } = useController({ control, name: `steps.${index}.photoKey` });
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name={`steps.${index}.text`}
        label="What to do"
        multiline
        // Typing clears the error that may be all that keeps this step expanded.
        onFocus={() => onExpandedChange(true)}
      />
      <PhotoField
        label="Photo (optional)"
        maxCount={1}
        value={photo.value ? [photo.value] : []}
        error={fieldState.error?.message}
        onChange={([photoKey = '']) => photo.onChange(photoKey)}
        onPendingChange={onUploadingChange}
      />
      {onRemove && (
        <ConfirmButton
          variant="link"
          label="Delete step"
          title={`Delete step ${index + 1}?`}
          message="Its text and photo are removed when you save."
          confirmLabel="Delete"
          onConfirm={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  thumbnail: { width: 40, height: 40, borderRadius: radius.control },
  fields: { gap: spacing.lg, paddingVertical: spacing.lg },
});
