import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useBlockUser } from '@/hooks/useBlocks';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Author } from '@/services/api/generated';
import type { ContentTarget } from '@/utils/contentTarget';

export type ContentActions = {
  target: ContentTarget;
  author: Pick<Author, 'id' | 'displayName'>;
  /** Adds Edit to the menu. */
  onEdit?: () => void;
  /** Adds Delete to the menu. `message` names its consequence. */
  deletion?: { message: string; onConfirm: () => Promise<unknown> };
  /** Called once the item is gone for the user, because they deleted, reported or blocked it. */
  onRemoved?: () => void;
};

export type ContentOverlay = 'menu' | 'delete' | 'report' | 'block' | 'none';

type ContentMenuOverlaysProps = ContentActions & {
  openOverlay: ContentOverlay;
  onOverlayChange: (overlay: ContentOverlay) => void;
};

/** The sheet of a `ContentMenu`, and the dialogs that its actions open. */
export function ContentMenuOverlays({
  target,
  author,
  onEdit,
  deletion,
  onRemoved,
  openOverlay,
  onOverlayChange,
}: ContentMenuOverlaysProps) {
  const isOwn = useCurrentUser().id === author.id;
  const blockUser = useBlockUser();
  const { targetType } = target;

  const actions: SheetAction[] = [];
  if (onEdit) actions.push({ label: `Edit ${targetType}`, icon: 'pencil', onPress: onEdit });
  if (!isOwn) {
    actions.push(
      { label: `Report ${targetType}`, icon: 'flag', onPress: () => onOverlayChange('report') },
      {
        label: `Block ${author.displayName}`,
        icon: 'ban',
        onPress: () => onOverlayChange('block'),
      },
    );
  }
  if (deletion) {
    actions.push({
      label: `Delete ${targetType}`,
      icon: 'trash',
      isDestructive: true,
      onPress: () => onOverlayChange('delete'),
    });
  }

  function getOverlayProps(overlay: ContentOverlay) {
    return { isOpen: openOverlay === overlay, onClose: () => onOverlayChange('none') };
  }

  function confirmRemoval(message: string) {
    showToast(message);
    onRemoved?.();
  }

  async function handleBlock() {
    await blockUser.mutateAsync({ path: { userId: author.id } });
    confirmRemoval(`${author.displayName} is blocked`);
  }

  async function handleDelete() {
    await deletion?.onConfirm();
    confirmRemoval(`The ${targetType} is deleted`);
  }

  return (
    <>
      <ActionSheet
        {...getOverlayProps('menu')}
        title={isOwn ? `Your ${targetType}` : `${author.displayName}’s ${targetType}`}
        actions={actions}
      />
      <ReportSheet
        {...getOverlayProps('report')}
        target={target}
        onReported={() => confirmRemoval('Reported and hidden from you')}
      />
      <ConfirmDialog
        {...getOverlayProps('block')}
        title={`Block ${author.displayName}?`}
        message="You won’t see their posts, comments or photos, or be notified about them. They aren’t told. You can undo this under More, Blocked people."
        confirmLabel="Block"
        onConfirm={handleBlock}
      />
      {deletion && (
        <ConfirmDialog
          {...getOverlayProps('delete')}
          title={`Delete this ${targetType}?`}
          message={deletion.message}
          confirmLabel="Delete"
          onConfirm={handleDelete}
        />
      )}
    </>
  );
}
