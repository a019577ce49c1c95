import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = { isOpen: boolean; onConfirm: () => void; onClose: () => void };

/** Asks before a form with unsaved changes is closed. */
export function DiscardDialog(props: DiscardDialogProps) {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
