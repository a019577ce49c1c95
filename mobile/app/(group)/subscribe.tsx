import { FeedLinkSection } from '@/components/subscription/FeedLinkSection';
import { SubscriptionCard } from '@/components/subscription/SubscriptionCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCalendarFeed } from '@/hooks/useCalendarFeed';

export default function SubscribeScreen() {
  const feedQuery = useCalendarFeed();

  return (
    <Screen header={<ScreenHeader title="Subscribe" fallbackHref="/calendar" />}>
      <QueryView query={feedQuery}>
        {({ url }) => (
          <>
            <SubscriptionCard feedUrl={url} />
            <FeedLinkSection feedUrl={url} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
