import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useSetPropertyArchived } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';

/** Archives `property` after a confirmation. */
export function ArchivePropertyButton({ property }: { property: Property }) {
  const setArchived = useSetPropertyArchived();
  const [isConfirming, setIsConfirming] = useState(false);

  async function archiveProperty() {
    await setArchived.mutateAsync({ path: { propertyId: property.id }, body: { archived: true } });
    showToast(`${property.name} archived`);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="archive-outline"
        label="Archive property"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Archive ${property.name}?`}
        message="Its stays are kept, but nobody can book new ones. You can restore it at any time."
        confirmLabel="Archive"
        isDestructive={false}
        onConfirm={archiveProperty}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
