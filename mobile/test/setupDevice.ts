import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { fakeCalendarModule } from './fakes/calendar';
import { fakeNetInfo } from './fakes/netInfo';
import { fakeNotifications } from './fakes/notifications';
import { resetStores } from './fakes/zustand';

// The native modules that most screens reach. A feature's own device API is mocked in its tests.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  '@react-native-community/datetimepicker',
  () => jest.requireActual('./fakes/dateTimePicker').fakeDateTimePickerModule,
);
jest.mock(
  '@react-native-community/netinfo',
  () => jest.requireActual('./fakes/netInfo').fakeNetInfo,
);
// The preset imitates Expo Go, and these tests are of the installed app.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(() => false),
}));
jest.mock('expo-calendar', () => jest.requireActual('./fakes/calendar').fakeCalendarModule);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('./fakes/notifications').fakeNotifications,
);
jest.mock('expo-secure-store', () => jest.requireActual('./fakes/secureStore'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/FakeModal').FakeModal,
}));
jest.mock('zustand', () => jest.requireActual('./fakes/zustand'));

// Jest does no layout, so a measured view starts as wide as the window.
jest.mock('@/hooks/useLayoutWidth', () => {
  const { useLayoutWidth } = jest.requireActual('@/hooks/useLayoutWidth');
  const { width } = jest.requireActual('react-native').Dimensions.get('window');
  return { useLayoutWidth: () => useLayoutWidth(width) };
});

// FlashList renders only the rows that fit. Its own `jestSetup` refers to a removed export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// A response can arrive while a test is awaiting something else.
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
  cleanup();
  resetStores();
  fakeCalendarModule.reset();
  fakeNotifications.reset();
  fakeNetInfo.setConnected(true);
  Paths.document.list().forEach((entry) => entry.delete());
  await AsyncStorage.clear();
});
