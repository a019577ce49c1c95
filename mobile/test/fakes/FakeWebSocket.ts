type Listener = (event: { data?: string }) => void;

/** A socket that stays silent until a test emits an event on it. */
export class FakeWebSocket {
  /** The sockets that the app has created and not closed. */
  static readonly instances = new Set<FakeWebSocket>();

  private readonly listeners = new Map<string, Listener>();

  constructor(readonly url: string) {
    FakeWebSocket.instances.add(this);
  }

  addEventListener(type: string, listener: Listener) {
    this.listeners.set(type, listener);
  }

  removeEventListener(type: string) {
    this.listeners.delete(type);
  }

  close() {
    if (FakeWebSocket.instances.delete(this)) this.emit('close');
  }

  emit(type: 'open' | 'message' | 'close', data?: string) {
    this.listeners.get(type)?.({ data });
  }
}
