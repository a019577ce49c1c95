import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { fakeNetInfo } from '@/test/fakes/netInfo';

import { trackDeviceState } from './deviceState';

test('a connection that returned while the app was suspended is noticed on return', () => {
  fakeNetInfo.setConnected(false);
  trackDeviceState();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.calls[0];
  fakeNetInfo.isConnected = true;

  emitAppState('active');

  expect(onlineManager.isOnline()).toBe(true);
});
