import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme';

/** Reports whether the window is wide enough for two columns. */
export function useIsWideLayout() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
