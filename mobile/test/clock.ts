import { act } from '@testing-library/react-native';

import { TEST_NOW } from './now';

export { TEST_NOW };
export const TEST_DATE = TEST_NOW.slice(0, 10);

/** Moves the fake clock forward, running the timers and renders that come due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
