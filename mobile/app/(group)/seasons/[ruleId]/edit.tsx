import { EditRuleForm } from '@/components/bookingRule/EditRuleForm';
import { RuleLoader } from '@/components/bookingRule/RuleLoader';
import { AdminOnly } from '@/components/member/AdminOnly';

export default function EditRuleScreen() {
  return (
    <RuleLoader title="Edit season">
      {(loadedRule) => (
        <AdminOnly title="Edit season" propertyId={loadedRule.property.id}>
          <EditRuleForm {...loadedRule} />
        </AdminOnly>
      )}
    </RuleLoader>
  );
}
