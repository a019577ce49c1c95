import { useProperties } from '@/hooks/useProperties';
import { selectProperty, useSelectedPropertyStore } from '@/stores/selectedProperty';

/** Returns the property last selected on this device, or else the group's first active one. */
export function useSelectedProperty() {
  const { data: properties = [] } = useProperties();
  const { propertyId } = useSelectedPropertyStore();
  const activeProperties = properties.filter(({ archived }) => !archived);
  const selectedProperty =
    activeProperties.find(({ id }) => id === propertyId) ?? activeProperties.at(0);
  return { activeProperties, selectedProperty, selectProperty };
}
