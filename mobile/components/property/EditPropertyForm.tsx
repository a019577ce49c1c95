import { router } from 'expo-router';

import { Divider } from '@/components/ui/Divider';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import { useUpdateProperty } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';

import { ArchivedPropertyBanner } from './ArchivedPropertyBanner';
import { ArchivePropertyButton } from './ArchivePropertyButton';
import { DeletePropertyButton } from './DeletePropertyButton';
import { PropertyFields } from './PropertyFields';
import { toPropertyInput, usePropertyForm, type PropertyFormValues } from './usePropertyForm';

/** Edits, archives, restores or deletes a property. */
export function EditPropertyForm({ property }: { property: Property }) {
  const form = usePropertyForm(property);
  const updateProperty = useUpdateProperty();

  async function saveProperty(values: PropertyFormValues) {
    await updateProperty.mutateAsync({
      path: { propertyId: property.id },
      body: toPropertyInput(values),
    });
    showToast('Property saved');
    navigateBack('/properties');
  }

  function handleDeleted() {
    // Without a reset, leaving would ask about edits to a property that no longer exists.
    form.reset();
    navigateBack('/properties');
  }

  return (
    <FormScreen
      title="Edit property"
      form={form}
      onSubmit={saveProperty}
      fallbackHref="/properties"
    >
      {property.archived && <ArchivedPropertyBanner property={property} />}
      <PropertyFields form={form} />
      <ListCard>
        <ListRow
          title="Booking rules"
          subtitle="Seasons, turns and limits on nights"
          leading={<IconTile icon="sunny" />}
          onPress={() => router.push(`/properties/${property.id}/rules`)}
        />
      </ListCard>
      <Divider />
      {!property.archived && <ArchivePropertyButton property={property} />}
      <DeletePropertyButton property={property} onDeleted={handleDeleted} />
    </FormScreen>
  );
}
