import { act } from '@testing-library/react-native';

import type { RealtimeEvent } from '@/services/api/generated';

import { buildGroup } from './builders/group';
import { FakeWebSocket } from './fakes/FakeWebSocket';

/** Returns the one socket that the app holds. */
export function getSocket(): FakeWebSocket {
  const sockets = [...FakeWebSocket.instances];
  if (sockets.length !== 1) throw new Error(`Expected 1 socket, found ${sockets.length}`);
  return sockets[0];
}

/** Sends the app an event, by default for the default group. */
export async function emitRealtimeEvent(
  type: RealtimeEvent['type'],
  fields: Partial<RealtimeEvent> = {},
): Promise<void> {
  const event: RealtimeEvent = { type, groupId: buildGroup().id, ...fields };
  await act(async () => getSocket().emit('message', JSON.stringify(event)));
}
