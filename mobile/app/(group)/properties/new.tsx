import { AdminOnly } from '@/components/member/AdminOnly';
import { NewPropertyForm } from '@/components/property/NewPropertyForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProperties } from '@/hooks/useProperties';

export default function NewPropertyScreen() {
  const propertiesQuery = useProperties();
  return (
    <AdminOnly title="New property">
      <QueryScreen title="New property" query={propertiesQuery} fallbackHref="/properties">
        {(properties) => <NewPropertyForm properties={properties} />}
      </QueryScreen>
    </AdminOnly>
  );
}
