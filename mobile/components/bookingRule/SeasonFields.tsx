import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormTextField } from '@/components/ui/FormTextField';
import type { Property } from '@/services/api/generated';
import { spacing } from '@/theme';
import { addDays, countDays } from '@/utils/dates';

import type { RuleFormValues } from './ruleFormValues';

const CAP_RULES = {
  pattern: { value: /^\s*\d{0,9}\s*$/, message: 'Use a whole number, like 14.' },
};

type SeasonFieldsProps = { form: UseFormReturn<RuleFormValues>; property: Property };

/** A season's name, dates and cap. */
export function SeasonFields({ form, property }: SeasonFieldsProps) {
  const { control } = form;
  const { field: startField, fieldState } = useController({ control, name: 'seasonStart' });

  /** A start that passes the end takes the end with it, so that its picker opens nearby. */
  function changeSeasonStart(seasonStart: string) {
    const seasonEnd = form.getValues('seasonEnd');
    if (seasonStart > seasonEnd) {
      form.setValue('seasonEnd', addDays(seasonEnd, countDays(startField.value, seasonStart)));
    }
    startField.onChange(seasonStart);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Season name"
        selectTextOnFocus
        hint={`A busy time of year at ${property.name}.`}
      />
      <View style={styles.dates}>
        <View style={styles.date}>
          <DateField
            label="First night"
            value={startField.value}
            error={fieldState.error?.message}
            onChange={changeSeasonStart}
          />
        </View>
        <View style={styles.date}>
          <FormDateField control={control} name="seasonEnd" label="Last night" />
        </View>
      </View>
      <FormTextField
        control={control}
        name="maxNightsPerPerson"
        rules={CAP_RULES}
        label="Nights per person"
        placeholder="No limit"
        hint="The most that anyone can book in this season."
        inputMode="numeric"
      />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  date: { flexGrow: 1, flexBasis: 160 },
});
