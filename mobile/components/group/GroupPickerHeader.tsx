import { router } from 'expo-router';

import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useGroups } from '@/hooks/useGroups';
import { useSessionStore } from '@/stores/session';

const TITLE = 'Your families';

/** Without a selected group there is nothing to go back to, and no other way to the profile. */
export function GroupPickerHeader() {
  const { data: groups = [] } = useGroups();
  const selectedGroupId = useSessionStore((state) => state.selectedGroupId);

  if (groups.some((group) => group.id === selectedGroupId)) return <ScreenHeader title={TITLE} />;

  return (
    <HeaderBar
      left={null}
      center={
        <Text bold role="heading" maxFontSizeMultiplier={1.4}>
          {TITLE}
        </Text>
      }
      right={
        <IconButton
          icon="person-circle-outline"
          label="Profile"
          onPress={() => router.push('/profile')}
        />
      }
    />
  );
}
