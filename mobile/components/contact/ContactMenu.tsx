import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useEditorSheet } from '@/components/ui/useEditorSheet';
import { useDeleteContact } from '@/hooks/useContacts';
import type { Contact } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';

import { ContactSheet } from './ContactSheet';

type ContactMenuProps = { contact: Contact; isOpen: boolean; onClose: () => void };

/** Edits or deletes a contact. */
export function ContactMenu({ contact, ...menuProps }: ContactMenuProps) {
  const deleteContact = useDeleteContact();
  const editor = useEditorSheet<Contact>();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function handleDelete() {
    await deleteContact.mutateAsync({ path: { contactId: contact.id } });
    showToast('Contact deleted');
    navigateBack('/place');
  }

  return (
    <>
      <ActionSheet
        title={contact.name}
        actions={[
          { label: 'Edit contact', icon: 'pencil', onPress: () => editor.open(contact) },
          {
            label: 'Delete contact',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
        {...menuProps}
      />
      <ContactSheet
        key={editor.key}
        propertyId={contact.propertyId}
        contact={editor.item}
        isOpen={editor.isOpen}
        onClose={editor.close}
      />
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title={`Delete ${contact.name}?`}
        message="The number, the notes and every visit are deleted for everyone."
        confirmLabel="Delete"
        onConfirm={handleDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
