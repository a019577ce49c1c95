import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import type { BookingRuleInput, Member, Property } from '@/services/api/generated';

import { toRuleInput, type RuleFormValues } from './ruleFormValues';
import { ScheduleFields } from './ScheduleFields';
import { SeasonFields } from './SeasonFields';

type RuleFormProps = {
  title: string;
  form: UseFormReturn<RuleFormValues>;
  property: Property;
  members: Member[];
  fallbackHref: Href;
  submitLabel?: string;
  /** Shown above the fields. */
  banner?: ReactNode;
  onSave: (input: BookingRuleInput) => Promise<unknown>;
};

/** The rules editor. */
export function RuleForm({
  form,
  property,
  members,
  banner,
  onSave,
  ...screenProps
}: RuleFormProps) {
  const { errors } = useFormState({ control: form.control });
  const errorLocation = describeErrorLocation(errors);
  return (
    <FormScreen
      form={form}
      onSubmit={(values) => onSave(toRuleInput(values, members))}
      summary={
        errorLocation && (
          <Text bold variant="label" tone="danger">
            Check {errorLocation}
          </Text>
        )
      }
      {...screenProps}
    >
      {banner}
      <SeasonFields form={form} property={property} />
      <ScheduleFields form={form} property={property} members={members} />
    </FormScreen>
  );
}

/** The form is longer than the screen, so the footer says where the message is. */
function describeErrorLocation(errors: FieldErrors<RuleFormValues>): string | undefined {
  const groupIndex = errors.pickingGroups?.findIndex?.(Boolean) ?? -1;
  if (errors.name) return 'the season’s name';
  if (errors.seasonStart || errors.seasonEnd) return 'the season’s dates';
  if (errors.maxNightsPerPerson) return 'the nights per person';
  if (groupIndex >= 0) return `group ${groupIndex + 1}`;
  if (errors.pickingGroups) return 'the picking order';
  if (errors.openAllAt) return 'when it opens to everyone';
  return undefined;
}
