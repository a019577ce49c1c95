import { ExponentialBackoff, WebsocketBuilder } from 'websocket-ts';

import { apiUrl } from '@/services/api/apiUrl';
import type { RealtimeEvent } from '@/services/api/generated';

// The delay between attempts doubles from 0.5 s to 16 s.
const BACKOFF_BASE_MS = 250;
const BACKOFF_MAX_EXPONENT = 6;

type SocketHandlers = {
  /** Called for the first connection and for every reconnection. */
  onOpen: () => void;
  /** Called when the connection is lost or an attempt fails. */
  onDisconnect: () => void;
  onEvent: (event: RealtimeEvent) => void;
};

/** Opens the event socket and keeps reconnecting it. Returns a function that closes it. */
export function openSocket(token: string, handlers: SocketHandlers): () => void {
  const url = `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`;
  const socket = new WebsocketBuilder(url)
    .withBackoff(new ExponentialBackoff(BACKOFF_BASE_MS, BACKOFF_MAX_EXPONENT))
    // Android ignores a close during the handshake.
    .onOpen((opened) => (opened.closedByUser ? opened.close() : handlers.onOpen()))
    .onMessage((_socket, message) => handlers.onEvent(JSON.parse(message.data)))
    .onClose(({ closedByUser }) => {
      if (!closedByUser) handlers.onDisconnect();
    })
    .build();
  return () => socket.close();
}
