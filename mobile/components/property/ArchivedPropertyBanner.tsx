import { Banner } from '@/components/ui/Banner';
import { showErrorToast } from '@/components/ui/showErrorToast';
import { showToast } from '@/components/ui/Toast';
import { useSetPropertyArchived } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';

/** Says that `property` is archived, and restores it. */
export function ArchivedPropertyBanner({ property }: { property: Property }) {
  const setArchived = useSetPropertyArchived();

  async function restoreProperty() {
    try {
      await setArchived.mutateAsync({
        path: { propertyId: property.id },
        body: { archived: false },
      });
      showToast(`${property.name} restored`);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Banner
      tone="warning"
      icon="archive"
      title="Archived"
      message="Nobody can book new stays here."
      action={{ label: 'Restore', onPress: restoreProperty }}
    />
  );
}
