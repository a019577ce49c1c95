import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCreateGroup } from '@/hooks/useGroups';
import { useOpenGroup } from '@/hooks/useOpenGroup';
import type { GroupInput } from '@/services/api/generated';

export function CreateGroupSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const createGroup = useCreateGroup();
  const openGroup = useOpenGroup();
  const form = useForm<GroupInput>({ defaultValues: { name: '' } });

  async function saveGroup(body: GroupInput) {
    const group = await createGroup.mutateAsync({ body });
    openGroup(group.id);
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title="New family"
      form={form}
      submitLabel="Create family"
      onSubmit={saveGroup}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Family name"
        hint="You will be its admin, and can invite the others next."
        placeholder="Lindqvist family"
        autoCapitalize="words"
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
}
