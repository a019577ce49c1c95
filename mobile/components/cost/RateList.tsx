import { NoPropertiesState } from '@/components/property/NoPropertiesState';
import { CardList } from '@/components/ui/CardList';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useProperties } from '@/hooks/useProperties';
import { useRates } from '@/hooks/useRates';
import { deviceCurrency } from '@/utils/region';

import { RateCard } from './RateCard';

/** Lets a financial admin set the rate and extras of each property that takes bookings. */
export function RateList() {
  const ratesQuery = useRates();
  const properties = useProperties().data?.filter(({ archived }) => !archived);

  if (properties?.length === 0) return <NoPropertiesState />;
  return (
    <QueryView query={ratesQuery}>
      {(rates) => (
        <CardList
          data={properties}
          keyExtractor={({ id }) => id}
          renderItem={({ item: property }) => (
            <RateCard
              property={property}
              rate={rates.find(({ propertyId }) => propertyId === property.id)}
              defaultCurrency={rates.at(0)?.currency ?? deviceCurrency}
            />
          )}
          ListFooterComponent={
            <Text variant="label" tone="muted">
              Changes apply to new stays. A stay keeps the prices it was booked with.
            </Text>
          }
          onRefresh={ratesQuery.refetch}
        />
      )}
    </QueryView>
  );
}
