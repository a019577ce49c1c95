import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import type { GuideKind } from '@/services/api/generated';
import { spacing } from '@/theme';

import type { GuideFormValues } from './guideFormValues';
import { getDefaultTitle, GUIDE_KIND_DETAILS, GUIDE_KINDS } from './guideKinds';

/** Selects the guide's kind. The title follows it until the user has typed their own. */
export function GuideKindField({ form }: { form: UseFormReturn<GuideFormValues> }) {
  const { field } = useController({ control: form.control, name: 'kind' });

  function selectKind(kind: GuideKind) {
    if (form.getValues('title') === getDefaultTitle(field.value)) {
      form.setValue('title', getDefaultTitle(kind), { shouldValidate: true });
    }
    field.onChange(kind);
  }

  return (
    <Field label="What is it for?">
      <View role="radiogroup" style={styles.chips}>
        {GUIDE_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={GUIDE_KIND_DETAILS[kind].label}
            isSelected={kind === field.value}
            onPress={() => selectKind(kind)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
