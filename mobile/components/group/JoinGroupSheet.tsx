import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { parseInviteToken } from '@/utils/inviteLink';

function validateLink(text: string) {
  return (
    parseInviteToken(text) !== undefined ||
    'That isn’t a Kinstay invite link. Copy the whole link and paste it here.'
  );
}

/** Takes a pasted invite link and opens its preview. */
export function JoinGroupSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const form = useForm({ defaultValues: { link: '' } });

  return (
    <FormSheet
      isOpen={isOpen}
      title="Join a family"
      form={form}
      submitLabel="Open invite"
      onSubmit={async ({ link }) => router.push(`/invite/${parseInviteToken(link)}`)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="link"
        rules={{ validate: validateLink }}
        label="Invite link"
        hint="Paste the link, or the whole message that you were sent."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
}
