import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { parseInviteToken, type InviteRoute } from '@/utils/inviteLink';

const TITLES = { invite: 'Join a family', community: 'Join a community' };

type PasteInviteSheetProps = { route: InviteRoute; isOpen: boolean; onClose: () => void };

/** Takes a pasted invite link and opens its preview. */
export function PasteInviteSheet({ route, isOpen, onClose }: PasteInviteSheetProps) {
  const form = useForm({ defaultValues: { link: '' } });

  function validateLink(text: string) {
    return (
      parseInviteToken(text, route) !== undefined ||
      `That isn’t a Kinstay ${route} link. Copy the whole link and paste it here.`
    );
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title={TITLES[route]}
      form={form}
      submitLabel="Open invite"
      onSubmit={async ({ link }) => router.push(`/${route}/${parseInviteToken(link, route)}`)}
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
