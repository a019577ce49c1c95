import { useLocalSearchParams } from 'expo-router';

import { NewBookingForm, type NewBookingParams } from '@/components/booking/NewBookingForm';
import { NoPropertiesState } from '@/components/property/NoPropertiesState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProperties } from '@/hooks/useProperties';

export default function NewBookingScreen() {
  const params = useLocalSearchParams<NewBookingParams>();
  const propertiesQuery = useProperties();
  const properties = propertiesQuery.data?.filter(({ archived }) => !archived) ?? [];

  if (properties.length > 0) return <NewBookingForm properties={properties} params={params} />;
  return (
    <Screen header={<ScreenHeader variant="close" title="New stay" fallbackHref="/calendar" />}>
      <QueryView query={propertiesQuery}>{() => <NoPropertiesState />}</QueryView>
    </Screen>
  );
}
