import { useState } from 'react';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

type ConfirmButtonProps = {
  label: string;
  variant?: 'danger' | 'link';
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
};

/** A button that asks before a destructive action. */
export function ConfirmButton({ label, variant = 'danger', ...dialogProps }: ConfirmButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsOpen(true)} />
      <ConfirmDialog isOpen={isOpen} onClose={() => setIsOpen(false)} {...dialogProps} />
    </>
  );
}
