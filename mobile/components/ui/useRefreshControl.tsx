import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/theme';

import { usePendingAction } from './usePendingAction';

/** Returns a list's `refreshControl`, which spins for a pull but not for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { isPending, runAction } = usePendingAction(() => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isPending && isOnline}
      onRefresh={() => void runAction()}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
