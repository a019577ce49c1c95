import { useEffect, useEffectEvent } from 'react';

import type { BlockHandler } from './useBrowserExitGuard';

/** Blocks the browser's Back, reload and close, none of which `usePreventRemove` sees. */
export function useBrowserExitGuard(isEnabled: boolean, onBlock: BlockHandler): void {
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBlock(() => window.navigation.traverseTo(event.destination.key));
  });

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    // Older browsers have no Navigation API.
    window.navigation?.addEventListener('navigate', (event) => handleNavigate(event), options);
    return () => controller.abort();
  }, [isEnabled]);
}
