import { router } from 'expo-router';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showToast } from '@/components/ui/Toast';
import { useDeleteBookingRule } from '@/hooks/useBookingRules';
import type { BookingRule } from '@/services/api/generated';

export function DeleteRuleButton({ rule }: { rule: BookingRule }) {
  const deleteRule = useDeleteBookingRule();

  async function handleConfirm() {
    await deleteRule.mutateAsync({ path: { ruleId: rule.id } });
    showToast('Season deleted');
    router.dismissTo(`/properties/${rule.propertyId}/rules`);
  }

  return (
    <ConfirmButton
      variant="danger"
      icon="trash-outline"
      label="Delete season"
      title={`Delete ${rule.name}?`}
      message="Anyone can then book these dates, with no turns and no limit. Stays already booked are kept."
      confirmLabel="Delete"
      onConfirm={handleConfirm}
    />
  );
}
