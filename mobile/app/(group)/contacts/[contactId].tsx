import { useLocalSearchParams } from 'expo-router';

import { ContactDetail } from '@/components/contact/ContactDetail';
import { PropertyItemLoader } from '@/components/property/PropertyItemLoader';
import { useContacts } from '@/hooks/useContacts';

export default function ContactScreen() {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  const contactsQuery = useContacts();
  return (
    <PropertyItemLoader
      title="Contact"
      missingTitle="This contact no longer exists"
      query={contactsQuery}
      itemId={contactId}
    >
      {(contact, property) => <ContactDetail contact={contact} property={property} />}
    </PropertyItemLoader>
  );
}
