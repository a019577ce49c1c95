import { useForm } from 'react-hook-form';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCreateVisit, useDeleteVisit, useUpdateVisit } from '@/hooks/useContacts';
import type { Visit, VisitInput } from '@/services/api/generated';

type VisitSheetProps = {
  contactId: string;
  visit?: Visit;
  today: string;
  isOpen: boolean;
  onClose: () => void;
};

/** Edits `visit`, or without it records one for `contactId`. */
export function VisitSheet({ contactId, visit, today, ...sheetProps }: VisitSheetProps) {
  const createVisit = useCreateVisit();
  const updateVisit = useUpdateVisit();
  const deleteVisit = useDeleteVisit();
  const form = useForm<VisitInput>({
    defaultValues: { date: visit?.date ?? today, note: visit?.note ?? '' },
  });

  function saveVisit(body: VisitInput) {
    return visit
      ? updateVisit.mutateAsync({ path: { visitId: visit.id }, body })
      : createVisit.mutateAsync({ path: { contactId }, body });
  }

  return (
    <FormSheet
      title={visit ? 'Edit visit' : 'New visit'}
      form={form}
      onSubmit={saveVisit}
      {...sheetProps}
    >
      <FormDateField control={form.control} name="date" label="Date" />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        hint="What was done, what it cost and what to watch for."
        multiline
      />
      {visit && (
        <ConfirmButton
          label="Delete visit"
          title="Delete this visit?"
          message="The visit and its note are deleted for everyone."
          confirmLabel="Delete"
          onConfirm={() =>
            deleteVisit.mutateAsync({ path: { visitId: visit.id } }).then(sheetProps.onClose)
          }
        />
      )}
    </FormSheet>
  );
}
