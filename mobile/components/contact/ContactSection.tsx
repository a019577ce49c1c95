import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEditorSheet } from '@/components/ui/useEditorSheet';
import { useContacts } from '@/hooks/useContacts';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useToday } from '@/hooks/useToday';
import type { Contact, Property } from '@/services/api/generated';
import { canManageProperty } from '@/utils/roles';

import { ContactRow } from './ContactRow';
import { ContactSheet } from './ContactSheet';

/** A property's contacts, each with a call button. */
export function ContactSection({ property }: { property: Property }) {
  const contactsQuery = useContacts();
  const today = useToday(property);
  const editor = useEditorSheet();
  const canManage = canManageProperty(useCurrentGroup(), property.id);
  const addAction = { label: 'Add', accessibilityLabel: 'Add contact', onPress: editor.open };

  function renderContacts(contacts: Contact[]) {
    if (contacts.length > 0) {
      return (
        <ListCard>
          {contacts.map((contact) => (
            <ContactRow key={contact.id} contact={contact} today={today} />
          ))}
        </ListCard>
      );
    }
    return (
      <Card>
        <EmptyState
          icon="call"
          title="No contacts yet"
          message={
            canManage
              ? 'Keep the plumber’s and the caretaker’s numbers where everyone finds them.'
              : `Ask an admin of ${property.name} to add who to call.`
          }
          action={canManage ? { label: 'Add a contact', onPress: editor.open } : undefined}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader title="Contacts" action={canManage ? addAction : undefined} />
      <QueryView query={contactsQuery}>
        {(contacts) =>
          renderContacts(contacts.filter(({ propertyId }) => propertyId === property.id))
        }
      </QueryView>
      <ContactSheet
        key={editor.key}
        propertyId={property.id}
        isOpen={editor.isOpen}
        onClose={editor.close}
      />
    </>
  );
}
