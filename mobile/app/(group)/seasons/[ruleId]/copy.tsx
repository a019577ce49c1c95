import { NewRuleForm } from '@/components/bookingRule/NewRuleForm';
import { RuleLoader } from '@/components/bookingRule/RuleLoader';
import { AdminOnly } from '@/components/member/AdminOnly';

export default function CopyRuleScreen() {
  return (
    <RuleLoader title="New season">
      {({ rule, property, members }) => (
        <AdminOnly title="New season" propertyId={property.id}>
          <NewRuleForm property={property} members={members} copiedRule={rule} />
        </AdminOnly>
      )}
    </RuleLoader>
  );
}
