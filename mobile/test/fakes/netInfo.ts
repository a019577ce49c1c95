type Listener = (state: { isConnected: boolean }) => void;

class FakeNetInfo {
  isConnected = true;
  private readonly listeners = new Set<Listener>();

  readonly configure = jest.fn();
  readonly refresh = async () => this.setConnected(this.isConnected);

  addEventListener(listener: Listener) {
    this.listeners.add(listener);
    listener({ isConnected: this.isConnected });
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener({ isConnected }));
  }
}

export const fakeNetInfo = new FakeNetInfo();
