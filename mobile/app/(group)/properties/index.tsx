import { router } from 'expo-router';

import { AdminOnly } from '@/components/member/AdminOnly';
import { PropertyList } from '@/components/property/PropertyList';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProperties } from '@/hooks/useProperties';

export default function PropertiesScreen() {
  const propertiesQuery = useProperties();
  const hasProperties = Boolean(propertiesQuery.data?.length);
  return (
    <AdminOnly title="Properties">
      <Screen
        header={<ScreenHeader title="Properties" fallbackHref="/more" />}
        footer={
          hasProperties && (
            <Button
              icon="add"
              label="Add property"
              onPress={() => router.push('/properties/new')}
            />
          )
        }
        onRefresh={propertiesQuery.refetch}
      >
        <QueryView query={propertiesQuery}>
          {(properties) => <PropertyList properties={properties} />}
        </QueryView>
      </Screen>
    </AdminOnly>
  );
}
