import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showToast } from '@/components/ui/Toast';
import { useSetPropertyArchived } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';

/** Archives `property` after a confirmation. */
export function ArchivePropertyButton({ property }: { property: Property }) {
  const setArchived = useSetPropertyArchived();

  async function archiveProperty() {
    await setArchived.mutateAsync({ path: { propertyId: property.id }, body: { archived: true } });
    showToast(`${property.name} archived`);
  }

  return (
    <ConfirmButton
      variant="secondary"
      icon="archive-outline"
      label="Archive property"
      title={`Archive ${property.name}?`}
      message="Its stays are kept, but nobody can book new ones. You can restore it at any time."
      confirmLabel="Archive"
      onConfirm={archiveProperty}
    />
  );
}
