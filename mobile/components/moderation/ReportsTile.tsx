import { router } from 'expo-router';

import { TileCard } from '@/components/ui/TileCard';
import { useReports } from '@/hooks/useReports';
import { useTheme } from '@/theme';

/** The admin's entry to Reports in More, with the number that are open. */
export function ReportsTile() {
  const { colors } = useTheme();
  const openCount = useReports().data?.length;
  return (
    <TileCard
      icon="flag"
      color={colors.danger}
      title="Reports"
      subtitle="Keep or remove"
      badge={openCount ? `${openCount} open` : undefined}
      onPress={() => router.push('/reports')}
    />
  );
}
