import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Property } from '@/services/api/generated';
import { getCityName } from '@/utils/timeZones';

/** Lists active properties, then archived ones. Each opens its editor. */
export function PropertyList({ properties }: { properties: readonly Property[] }) {
  const activeProperties = properties.filter(({ archived }) => !archived);
  const archivedProperties = properties.filter(({ archived }) => archived);

  if (properties.length === 0) {
    return (
      <EmptyState
        icon="home"
        title="Add your first property"
        message="The lake house, cabin or farm that your family shares."
        action={{ label: 'Add a property', onPress: () => router.push('/properties/new') }}
      />
    );
  }
  return (
    <>
      {activeProperties.map(renderProperty)}
      {archivedProperties.length > 0 && <SectionHeader title="Archived" />}
      {archivedProperties.map(renderProperty)}
    </>
  );
}

function renderProperty({ id, name, color, timezone, latitude, archived }: Property) {
  return (
    <ListCard key={id} edgeColor={color}>
      <ListRow
        title={name}
        subtitle={`${getCityName(timezone)} time · ${latitude === undefined ? 'No location' : 'Location set'}`}
        leading={<IconTile icon={archived ? 'archive' : 'home'} color={color} />}
        onPress={() => router.push(`/properties/${id}`)}
      />
    </ListCard>
  );
}
