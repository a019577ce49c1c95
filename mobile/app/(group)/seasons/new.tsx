import { NewRuleForm } from '@/components/bookingRule/NewRuleForm';
import { AdminOnly } from '@/components/member/AdminOnly';
import { PropertyLoader } from '@/components/property/PropertyLoader';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useMembers } from '@/hooks/useMembers';

const TITLE = 'New season';

export default function NewRuleScreen() {
  const membersQuery = useMembers();
  return (
    <PropertyLoader title={TITLE}>
      {(property) => (
        <AdminOnly title={TITLE} propertyId={property.id}>
          <QueryScreen title={TITLE} query={membersQuery}>
            {(members) => <NewRuleForm property={property} members={members} />}
          </QueryScreen>
        </AdminOnly>
      )}
    </PropertyLoader>
  );
}
