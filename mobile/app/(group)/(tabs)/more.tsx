import { router } from 'expo-router';

import { ReportsTile } from '@/components/moderation/ReportsTile';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TileCard } from '@/components/ui/TileCard';
import { TileGrid } from '@/components/ui/TileGrid';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useTheme } from '@/theme';
import { canManageCosts, isAdmin } from '@/utils/roles';

export default function MoreScreen() {
  const { colors } = useTheme();
  const group = useCurrentGroup();
  return (
    <Screen>
      <SectionHeader title="Your family" />
      <TileGrid>
        <TileCard
          icon="wallet"
          color={colors.accentGreen}
          title="Costs"
          subtitle={canManageCosts(group) ? 'Ledger and rates' : 'What you owe'}
          onPress={() => router.push('/costs')}
        />
        <TileCard
          icon="people"
          color={colors.accentBlue}
          title="Members"
          subtitle={isAdmin(group) ? 'Invites and roles' : 'Who is who'}
          onPress={() => router.push('/members')}
        />
        {isAdmin(group) && (
          <TileCard
            icon="home"
            color={colors.accentOrange}
            title="Properties"
            subtitle="Add and edit"
            onPress={() => router.push('/properties')}
          />
        )}
        <TileCard
          icon="heart"
          color={colors.accentPink}
          title="Family"
          subtitle={isAdmin(group) ? 'Rename or leave' : 'Switch or leave'}
          onPress={() => router.push('/family')}
        />
        <TileCard
          icon="trail-sign"
          color={colors.accentGreen}
          title="Community"
          subtitle="Nearby families"
          onPress={() => router.push('/community')}
        />
        {isAdmin(group) && <ReportsTile />}
      </TileGrid>
      <SectionHeader title="Your account" />
      <TileGrid>
        <TileCard
          icon="person"
          color={colors.accentTeal}
          title="Profile"
          subtitle="Name and photo"
          onPress={() => router.push('/profile')}
        />
        <TileCard
          icon="notifications"
          color={colors.accentOrange}
          title="Notifications"
          subtitle="Email and push"
          onPress={() => router.push('/notifications')}
        />
        <TileCard
          icon="calendar"
          color={colors.accentBlue}
          title="Subscribe"
          subtitle="Your own calendar"
          onPress={() => router.push('/subscribe')}
        />
        <TileCard
          icon="ban"
          color={colors.accentPink}
          title="Blocked people"
          subtitle="See and unblock"
          onPress={() => router.push('/blocked-people')}
        />
        <TileCard
          icon="settings"
          color={colors.accentPurple}
          title="Settings"
          subtitle="Theme and units"
          onPress={() => router.push('/settings')}
        />
      </TileGrid>
    </Screen>
  );
}
