import { act } from '@testing-library/react-native';

import { fakeNetInfo } from './fakes/netInfo';

/** Reports that the device has no connection, and fails every request as the network would. */
export async function goOffline(): Promise<void> {
  await act(async () => fakeNetInfo.setConnected(false));
}

export async function goOnline(): Promise<void> {
  await act(async () => fakeNetInfo.setConnected(true));
}
