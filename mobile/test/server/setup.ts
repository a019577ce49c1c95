import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { client } from '@/services/api/generated/client.gen';
import { TEST_NOW } from '@/test/clock';

process.env.EXPO_PUBLIC_API_URL = process.env.TEST_SERVER_URL;
// Builders call the API before the app has configured the client.
client.setConfig({ baseURL: process.env.TEST_SERVER_URL });

Object.assign(globalThis, { WebSocket });
configure({ asyncUtilTimeout: 30_000 });

// A throttled cache write that outlived its test would wait for the clock to catch up again.
const queryTimers = new Set<ReturnType<typeof setTimeout>>();
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    queryTimers.add(timer);
    return timer;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});

afterEach(() => {
  cleanup();
  queryTimers.forEach((timer) => clearTimeout(timer));
  queryTimers.clear();
});

// Real responses and timers arrive at any time, so this one React warning does not apply.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};

beforeEach(() => {
  // This project's configuration fakes only `Date`.
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
});
