import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { apiUrl } from '@/services/api/apiUrl';

/** Reports the connection and foreground state to TanStack Query. Call it once, at start. */
export function trackDeviceState(): void {
  // Only `isConnected` is read. The default configuration probes a third party's server.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      setFocused(status !== 'background');
      // iOS sends no connection changes to a suspended app.
      if (status === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
