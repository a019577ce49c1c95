import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppThemeProvider } from '@/components/app/AppThemeProvider';
import { QueryProvider } from '@/components/app/QueryProvider';
import { RootNavigator } from '@/components/app/RootNavigator';
import { useIconFont } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/Toast';
import { useRememberIncomingLinks, useRememberLaunchLink } from '@/hooks/useReturnLink';
import { configureApiClient } from '@/services/api/clientConfig';
import { trackDeviceState } from '@/services/query/deviceState';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

void SplashScreen.preventAutoHideAsync();
configureApiClient();
trackDeviceState();

export default function RootLayout() {
  useIconFont();
  useRememberLaunchLink();
  useRememberIncomingLinks();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <QueryProvider>
            <RootNavigator />
          </QueryProvider>
          <ToastHost />
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
