import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

/** Copies the feed's address and hands it to the system calendar, which then polls it. */
export function WebcalSubscription({ feedUrl }: { feedUrl: string }) {
  const subscription = useMutation({ mutationFn: openSystemCalendar });

  return (
    <>
      <Button label="Add to my calendar" onPress={() => subscription.mutate(feedUrl)} />
      {subscription.variables === feedUrl && (
        <Banner
          tone={subscription.isError ? 'warning' : 'info'}
          title={subscription.isError ? 'No calendar app opened' : 'Finish in your calendar app'}
          message="Your link is copied, so you can also paste it there yourself."
        />
      )}
    </>
  );
}

async function openSystemCalendar(feedUrl: string): Promise<void> {
  await setStringAsync(feedUrl);
  await openURL(feedUrl.replace(/^https?:/, 'webcal:'));
}
