import 'react-native-gesture-handler/jestSetup';

import { render } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import type { ContextType, ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const FOCUSED_NAVIGATION = {
  isFocused: () => true,
  addListener: () => () => {},
} as unknown as ContextType<typeof NavigationContext>;

function Wrapper({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <NavigationContext value={FOCUSED_NAVIGATION}>{children}</NavigationContext>
    </SafeAreaProvider>
  );
}

/** Renders a component that needs neither the router nor the API. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Wrapper });
}
