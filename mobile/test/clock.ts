import { act } from '@testing-library/react-native';

/** The instant at which every test starts: noon on Friday, 2 July 2027. */
export const TEST_NOW = '2027-07-02T12:00:00Z';
export const TEST_DATE = TEST_NOW.slice(0, 10);

/** Moves the fake clock forward, running the timers and renders that come due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
