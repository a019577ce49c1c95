import { router } from 'expo-router';

import { ContactSection } from '@/components/contact/ContactSection';
import { GuideSection } from '@/components/guide/GuideSection';
import { NoPropertiesState } from '@/components/property/NoPropertiesState';
import { PropertyChips } from '@/components/property/PropertyChips';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProperties } from '@/hooks/useProperties';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import { useSelectedProperty } from '@/hooks/useSelectedProperty';

export default function PropertyTabScreen() {
  const propertiesQuery = useProperties();
  const { activeProperties, selectedProperty, selectProperty } = useSelectedProperty();
  const refetchQueries = useRefetchActiveQueries();

  return (
    <Screen onRefresh={refetchQueries}>
      {selectedProperty ? (
        <>
          <PropertyChips
            properties={activeProperties}
            selection={selectedProperty.id}
            onPress={selectProperty}
            action={{
              label: 'Rules',
              accessibilityLabel: 'Booking rules',
              onPress: () => router.push(`/properties/${selectedProperty.id}/rules`),
            }}
          />
          <GuideSection property={selectedProperty} />
          <ContactSection property={selectedProperty} />
        </>
      ) : (
        <QueryView query={propertiesQuery}>{() => <NoPropertiesState />}</QueryView>
      )}
    </Screen>
  );
}
