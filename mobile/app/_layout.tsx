import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppThemeProvider } from '@/components/app/AppThemeProvider';
import { QueryProvider } from '@/components/app/QueryProvider';
import { RootNavigator } from '@/components/app/RootNavigator';
import { ToastHost } from '@/components/ui/Toast';
import { useRememberLaunchLink } from '@/hooks/useReturnLink';
import { trackDeviceState } from '@/services/query/deviceState';
import { useSessionStore } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

void SplashScreen.preventAutoHideAsync();
trackDeviceState();

export default function RootLayout() {
  const session = useSessionStore((state) => state.session);
  useRememberLaunchLink();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          {/* The key gives each session its own cache, screens and navigation history. */}
          <QueryProvider key={session?.token} userId={session?.userId}>
            <RootNavigator />
          </QueryProvider>
          <ToastHost />
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
