import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

type DeleteButtonProps = {
  label: string;
  title: string;
  message: string;
  onConfirm: () => Promise<unknown>;
};

/** A button that asks before it deletes. */
export function DeleteButton({ label, ...dialogProps }: DeleteButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="danger" label={label} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isOpen={isOpen}
        confirmLabel="Delete"
        onClose={() => setIsOpen(false)}
        {...dialogProps}
      />
    </>
  );
}
