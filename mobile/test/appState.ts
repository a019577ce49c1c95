import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

/** Sends the app to the background and brings it back, as a visit to another app does. */
export async function reopenApp(): Promise<void> {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}
