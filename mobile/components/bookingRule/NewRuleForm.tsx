import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/Toast';
import { useCreateBookingRule } from '@/hooks/useBookingRules';
import { useToday } from '@/hooks/useToday';
import type { BookingRule, BookingRuleInput, Member, Property } from '@/services/api/generated';

import { copyToNextYear } from './copyToNextYear';
import { RuleForm } from './RuleForm';
import { createRuleFormValues, toRuleFormValues } from './ruleFormValues';

type NewRuleFormProps = {
  property: Property;
  members: Member[];
  /** The rule of the year before, which the draft starts from. */
  copiedRule?: BookingRule;
};

export function NewRuleForm({ property, members, copiedRule }: NewRuleFormProps) {
  const today = useToday(property);
  const createRule = useCreateBookingRule();
  const form = useForm({
    defaultValues: copiedRule
      ? copyToNextYear(toRuleFormValues(copiedRule, members), today)
      : createRuleFormValues(today),
  });

  async function saveRule(body: BookingRuleInput) {
    const rule = await createRule.mutateAsync({ path: { propertyId: property.id }, body });
    showToast('Season added');
    router.replace(`/seasons/${rule.id}`);
  }

  return (
    <RuleForm
      title="New season"
      form={form}
      property={property}
      members={members}
      fallbackHref={`/properties/${property.id}/rules`}
      banner={copiedRule && <CopyBanner rule={copiedRule} />}
      onSave={saveRule}
    />
  );
}

function CopyBanner({ rule: { name, pickingGroups } }: { rule: BookingRule }) {
  const rotation = pickingGroups.length > 1 ? `, and ${pickingGroups[0].name} will pick last` : '';
  return (
    <Banner
      tone="info"
      icon="copy"
      title={`Copied from ${name}`}
      message={`The season is a year later${rotation}. Check when booking opens, then save.`}
    />
  );
}
