import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NotFoundScreen() {
  return (
    <Screen header={<ScreenHeader title="Kinstay" />}>
      <EmptyState
        icon="compass"
        title="We can’t find that page"
        message="The link may be incomplete or out of date."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
