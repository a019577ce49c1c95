import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCreateContact, useUpdateContact } from '@/hooks/useContacts';
import type { Contact, ContactInput } from '@/services/api/generated';

type ContactSheetProps = {
  propertyId: string;
  contact?: Contact;
  isOpen: boolean;
  onClose: () => void;
};

/** Edits `contact`, or without it adds one to `propertyId`. */
export function ContactSheet({ propertyId, contact, ...sheetProps }: ContactSheetProps) {
  const createContact = useCreateContact();
  const updateContact = useUpdateContact();
  const { name = '', trade = '', phone = '', notes = '' } = contact ?? {};
  const form = useForm<ContactInput>({ defaultValues: { name, trade, phone, notes } });
  const { control } = form;

  function saveContact(body: ContactInput) {
    return contact
      ? updateContact.mutateAsync({ path: { contactId: contact.id }, body })
      : createContact.mutateAsync({ path: { propertyId }, body });
  }

  return (
    <FormSheet
      title={contact ? 'Edit contact' : 'New contact'}
      form={form}
      onSubmit={saveContact}
      {...sheetProps}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!contact}
      />
      <FormTextField
        control={control}
        name="trade"
        label="Trade"
        hint="Such as plumber, caretaker or snow removal."
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="off"
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </FormSheet>
  );
}
