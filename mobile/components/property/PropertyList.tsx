import { router } from 'expo-router';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Property } from '@/services/api/generated';
import { getCityName } from '@/utils/timeZones';

import { NoPropertiesState } from './NoPropertiesState';

/** Lists active properties, then archived ones. Each opens its editor. */
export function PropertyList({ properties }: { properties: readonly Property[] }) {
  const activeProperties = properties.filter(({ archived }) => !archived);
  const archivedProperties = properties.filter(({ archived }) => archived);

  if (properties.length === 0) return <NoPropertiesState />;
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
