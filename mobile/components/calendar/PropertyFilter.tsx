import { PropertyChips } from '@/components/property/PropertyChips';
import type { Property } from '@/services/api/generated';
import { setPropertyVisible } from '@/stores/propertyFilter';

type PropertyFilterProps = { properties: Property[]; visibleProperties: Property[] };

export function PropertyFilter({ properties, visibleProperties }: PropertyFilterProps) {
  const visibleIds = visibleProperties.map(({ id }) => id);

  return (
    <PropertyChips
      properties={properties}
      selection={visibleIds}
      onPress={(propertyId) => setPropertyVisible(propertyId, !visibleIds.includes(propertyId))}
    />
  );
}
