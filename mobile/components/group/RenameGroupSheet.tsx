import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCurrentGroup, useUpdateGroup } from '@/hooks/useGroups';

type RenameGroupSheetProps = { isOpen: boolean; onClose: () => void };

/** Renames the current group. */
export function RenameGroupSheet({ isOpen, onClose }: RenameGroupSheetProps) {
  const { id: groupId, name } = useCurrentGroup();
  const form = useForm({ values: { name } });
  const updateGroup = useUpdateGroup();
  return (
    <FormSheet
      isOpen={isOpen}
      title="Rename family"
      form={form}
      onSubmit={(body) => updateGroup.mutateAsync({ path: { groupId }, body })}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label="Family name" autoFocus submitsForm />
    </FormSheet>
  );
}
