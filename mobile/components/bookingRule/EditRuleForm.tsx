import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/Toast';
import { useBookingRule, useUpdateBookingRule } from '@/hooks/useBookingRules';
import { getErrorStatus } from '@/services/api/errors';
import type { BookingRuleInput } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';

import { RuleForm } from './RuleForm';
import { toRuleFormValues } from './ruleFormValues';
import type { LoadedRule } from './RuleLoader';

export function EditRuleForm({ rule, property, members }: LoadedRule) {
  const { refetch } = useBookingRule(rule.id);
  const updateRule = useUpdateBookingRule();
  const form = useForm({ defaultValues: toRuleFormValues(rule, members) });
  // Live updates change `rule`. Saving against this version lets the server detect the conflict.
  const [version, setVersion] = useState(rule.version);
  const [hasConflict, setHasConflict] = useState(false);

  async function saveRule(input: BookingRuleInput) {
    try {
      await updateRule.mutateAsync({ path: { ruleId: rule.id }, body: { ...input, version } });
    } catch (error) {
      if (getErrorStatus(error) === 409) {
        setVersion((await refetch()).data?.version ?? version);
        setHasConflict(true);
      }
      throw error;
    }
    showToast('Season saved');
    navigateBack(`/seasons/${rule.id}`);
  }

  function loadLatestVersion() {
    form.reset(toRuleFormValues(rule, members));
    setVersion(rule.version);
    setHasConflict(false);
  }

  return (
    <RuleForm
      title="Edit season"
      form={form}
      property={property}
      members={members}
      fallbackHref={`/seasons/${rule.id}`}
      submitLabel={hasConflict ? 'Replace their changes' : undefined}
      banner={
        hasConflict ? (
          <Banner
            tone="warning"
            title="There is a newer version of this season"
            message="Loading it discards your changes."
            action={{ label: 'Load', onPress: loadLatestVersion }}
          />
        ) : (
          rule.memberNights.length > 0 && (
            <Banner tone="info" title="Stays already booked are kept, whatever you change" />
          )
        )
      }
      onSave={saveRule}
    />
  );
}
