import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { startSession } from '@/stores/session';

import { buildUser } from './builders/user';
import { advanceTime } from './clock';

const APP_DIRECTORY = path.join(__dirname, '../app');
const CACHE_WRITE_TIME_MS = 1000;

export const TEST_SESSION = { token: 'test-token', userId: buildUser().id };

type RenderAppOptions = {
  /** With null, the app starts signed out. */
  session?: typeof TEST_SESSION | null;
};

/** Starts the whole app at `url`. Await its content with `screen.findBy…`. */
export function renderApp(url: string, { session = TEST_SESSION }: RenderAppOptions = {}) {
  if (session) startSession(session);
  return launchApp(url);
}

/** Closes the app and starts it again at `url` with an empty query cache in memory. */
export async function restartApp(url: string) {
  await advanceTime(CACHE_WRITE_TIME_MS);
  screen.unmount();
  return launchApp(url);
}

async function launchApp(url: string) {
  const app = renderRouter(APP_DIRECTORY, { initialUrl: url });
  // Lets the app read its stored cache.
  await act(async () => {});
  return app;
}
