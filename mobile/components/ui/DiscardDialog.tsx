import { ConfirmDialog } from './ConfirmDialog';

const FORM_WORDING = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export type DiscardWording = typeof FORM_WORDING;

type DiscardDialogProps = {
  isOpen: boolean;
  wording?: DiscardWording;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before unsaved changes are lost. */
export function DiscardDialog({ wording = FORM_WORDING, ...props }: DiscardDialogProps) {
  return <ConfirmDialog {...wording} {...props} />;
}
