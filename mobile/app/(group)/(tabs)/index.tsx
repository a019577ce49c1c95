import { LatestPosts } from '@/components/board/LatestPosts';
import { TurnOpenBanners } from '@/components/bookingRule/TurnOpenBanners';
import { Column, Columns } from '@/components/home/Columns';
import { SetupPrompt } from '@/components/home/SetupPrompt';
import { UpcomingBookings } from '@/components/home/UpcomingBookings';
import { PushPrompt } from '@/components/notification/PushPrompt';
import { Screen } from '@/components/ui/Screen';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';

export default function HomeScreen() {
  const refetchQueries = useRefetchActiveQueries();

  return (
    <Screen wide onRefresh={refetchQueries}>
      <Columns>
        <Column>
          <TurnOpenBanners />
          <SetupPrompt />
          <PushPrompt />
          <WeatherCard />
        </Column>
        <Column>
          <UpcomingBookings />
          <LatestPosts />
        </Column>
      </Columns>
    </Screen>
  );
}
