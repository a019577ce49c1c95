import type { ButtonAction } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Property } from '@/services/api/generated';

type PropertyChipsProps = {
  properties: readonly Pick<Property, 'id' | 'name' | 'color'>[];
  /** One property ID makes the chips radio buttons, and an array makes them checkboxes. */
  selection: string | readonly string[] | undefined;
  onPress: (propertyId: string) => void;
  action?: ButtonAction;
};

/** A row with one chip per property, in the property's color. */
export function PropertyChips({ properties, selection, onPress, action }: PropertyChipsProps) {
  const selectedIds = [selection].flat();
  const isMultiple = Array.isArray(selection);

  return (
    <ChipRow action={action}>
      {properties.map((property) => (
        <Chip
          key={property.id}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={property.name}
          color={property.color}
          isSelected={selectedIds.includes(property.id)}
          onPress={() => onPress(property.id)}
        />
      ))}
    </ChipRow>
  );
}
