import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useDeleteProperty } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';

type DeletePropertyButtonProps = { property: Property; onDeleted: () => void };

/** Deletes `property` after a confirmation, or explains why it cannot be deleted. */
export function DeletePropertyButton({ property, onDeleted }: DeletePropertyButtonProps) {
  const deleteProperty = useDeleteProperty();

  async function handleConfirm() {
    await deleteProperty.mutateAsync({ path: { propertyId: property.id } });
    showToast(`${property.name} deleted`);
    onDeleted();
  }

  if (property.hasBookings) {
    return (
      <Text variant="label" tone="muted">
        A property with stays can be archived, but not deleted.
      </Text>
    );
  }
  return (
    <ConfirmButton
      icon="trash-outline"
      label="Delete property"
      title={`Delete ${property.name}?`}
      message="The property and everything set up for it are deleted for the whole family. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={handleConfirm}
    />
  );
}
