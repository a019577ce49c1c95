import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { QueryView, type QueryViewProps } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProperties } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';

type PropertyItemLoaderProps<Item> = {
  /** The header's title while there is no item to show. */
  title: string;
  missingTitle: string;
  query: QueryViewProps<Item[]>['query'];
  itemId: string;
  children: (item: Item, property: Property) => ReactNode;
};

/** Renders the screen of a guide or a contact, or else its loading, error or missing state. */
export function PropertyItemLoader<Item extends { id: string; propertyId: string }>({
  title,
  missingTitle,
  query,
  itemId,
  children,
}: PropertyItemLoaderProps<Item>) {
  const propertiesQuery = useProperties();
  const item = query.data?.find(({ id }) => id === itemId);
  const property = propertiesQuery.data?.find(({ id }) => id === item?.propertyId);
  if (item && property) return children(item, property);

  return (
    <Screen header={<ScreenHeader title={title} fallbackHref="/place" />}>
      <QueryView<unknown> query={item ? propertiesQuery : query}>
        {() =>
          query.fetchStatus === 'fetching' ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="key"
              title={missingTitle}
              action={{ label: 'Back to Place', onPress: () => router.dismissTo('/place') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
