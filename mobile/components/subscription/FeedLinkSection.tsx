import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { CopyButton } from '@/components/ui/CopyButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useRegenerateCalendarFeed } from '@/hooks/useCalendarFeed';
import { useCurrentGroup } from '@/hooks/useGroups';

/** Explains how to add the feed to a calendar account, and replaces its address. */
export function FeedLinkSection({ feedUrl }: { feedUrl: string }) {
  const group = useCurrentGroup();
  const regenerateFeed = useRegenerateCalendarFeed();

  async function replaceLink() {
    await regenerateFeed.mutateAsync({ path: { groupId: group.id } });
    showToast('Your new link is ready');
  }

  return (
    <>
      <SectionHeader title="Or paste your link" />
      <ListCard>
        <ListRow title="Google Calendar" subtitle="On a computer: Other calendars › From URL" />
        <ListRow title="Outlook" subtitle="Add calendar › Subscribe from web" />
      </ListCard>
      <CopyButton variant="secondary" label="Copy link" text={feedUrl} />
      <Text variant="label" tone="muted">
        Calendar apps can take up to a day to show a change. Anyone with your link can read the
        stays, so get a new one if it has been passed on.
      </Text>
      <ConfirmButton
        variant="link"
        label="Get a new link"
        title="Get a new link?"
        message="Your old link stops working. Calendars that use it stop updating until you add the new one."
        confirmLabel="Replace link"
        onConfirm={replaceLink}
      />
    </>
  );
}
