import { useState } from 'react';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';

type ConfirmButtonProps = {
  label: string;
  /** `secondary` is for an action that can be undone. */
  variant?: 'danger' | 'link' | 'secondary';
  icon?: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
};

/** A button that asks before its action. */
export function ConfirmButton({
  label,
  variant = 'danger',
  icon,
  ...dialogProps
}: ConfirmButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isOpen={isOpen}
        isDestructive={variant !== 'secondary'}
        onClose={() => setIsOpen(false)}
        {...dialogProps}
      />
    </>
  );
}
