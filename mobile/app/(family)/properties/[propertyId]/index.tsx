import { useLocalSearchParams } from 'expo-router';

import { AdminOnly } from '@/components/member/AdminOnly';
import { EditPropertyForm } from '@/components/property/EditPropertyForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProperties } from '@/hooks/useProperties';

export default function EditPropertyScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  const propertiesQuery = useProperties();
  const property = propertiesQuery.data?.find(({ id }) => id === propertyId);
  return (
    <AdminOnly title="Edit property">
      <QueryScreen title="Edit property" query={propertiesQuery} fallbackHref="/properties">
        {() =>
          property ? (
            <EditPropertyForm key={property.id} property={property} />
          ) : (
            <Screen header={<ScreenHeader title="Edit property" fallbackHref="/properties" />}>
              <EmptyState icon="home" title="This property no longer exists" />
            </Screen>
          )
        }
      </QueryScreen>
    </AdminOnly>
  );
}
