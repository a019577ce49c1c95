import { Redirect, useLocalSearchParams } from 'expo-router';

import { YearNights } from '@/components/bookingRule/YearNights';
import { NoPropertiesState } from '@/components/property/NoPropertiesState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProperties } from '@/hooks/useProperties';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import { isValidMonth } from '@/utils/dates';

export default function YearNightsScreen() {
  const { year } = useLocalSearchParams<{ year: string }>();
  const propertiesQuery = useProperties();
  const refetchQueries = useRefetchActiveQueries();
  if (!isValidMonth(`${year}-01`)) return <Redirect href="/calendar" />;

  return (
    <Screen
      header={<ScreenHeader title={`Nights in ${year}`} fallbackHref="/calendar" />}
      onRefresh={refetchQueries}
    >
      <QueryView query={propertiesQuery}>
        {(properties) =>
          properties.length > 0 ? (
            <YearNights year={Number(year)} properties={properties} />
          ) : (
            <NoPropertiesState />
          )
        }
      </QueryView>
    </Screen>
  );
}
