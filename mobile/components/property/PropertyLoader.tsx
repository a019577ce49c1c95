import { useLocalSearchParams, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProperties } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';

type PropertyLoaderProps = {
  /** The header's title while there is no property to show. */
  title: string;
  fallbackHref?: Href;
  children: (property: Property) => ReactNode;
};

/** Renders the screen of the route's `propertyId`, or else its loading, error or missing state. */
export function PropertyLoader({ title, fallbackHref, children }: PropertyLoaderProps) {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  const propertiesQuery = useProperties();
  const property = propertiesQuery.data?.find(({ id }) => id === propertyId);
  if (property) return children(property);

  return (
    <Screen header={<ScreenHeader title={title} fallbackHref={fallbackHref} />}>
      <QueryView query={propertiesQuery}>
        {() => <EmptyState icon="home" title="This property no longer exists" />}
      </QueryView>
    </Screen>
  );
}
