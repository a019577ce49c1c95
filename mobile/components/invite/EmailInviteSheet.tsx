import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/Toast';
import { useCreateInvite } from '@/hooks/useGroupInvites';
import { useCurrentGroup } from '@/hooks/useGroups';

type EmailInviteSheetProps = { isOpen: boolean; onCreated: () => void; onClose: () => void };

/** Emails an invite that only its recipient can use. */
export function EmailInviteSheet({ isOpen, onCreated, onClose }: EmailInviteSheetProps) {
  const group = useCurrentGroup();
  const form = useForm({ defaultValues: { email: '' } });
  const createInvite = useCreateInvite();

  async function sendInvite({ email }: { email: string }) {
    await createInvite.mutateAsync({ path: { groupId: group.id }, body: { kind: 'email', email } });
    showToast('Invite sent');
    onCreated();
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title="Invite by email"
      form={form}
      submitLabel="Send invite"
      onSubmit={sendInvite}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        hint="They get a link that works once, for this address only."
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
}
