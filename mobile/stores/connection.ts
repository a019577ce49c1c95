import { create } from 'zustand';

/** The server closes a socket on every role change, so one disconnection is not an outage. */
const MIN_OUTAGE_FAILURE_COUNT = 2;

const useConnectionStore = create(() => ({ failureCount: 0 }));

/** Reports whether the event socket keeps failing although the device has a network. */
export function useIsServerUnreachable(): boolean {
  return useConnectionStore(({ failureCount }) => failureCount >= MIN_OUTAGE_FAILURE_COUNT);
}

export function recordSocketFailure(): void {
  useConnectionStore.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
}

export function clearSocketFailures(): void {
  useConnectionStore.setState({ failureCount: 0 });
}
