import { configure } from '@testing-library/react-native';

import { TEST_NOW } from './clock';
import { mockDefaultResponses } from './defaultResponses';
import { FakeWebSocket } from './fakes/FakeWebSocket';
import { assertNoUnexpectedRequests, resetMockApi } from './mockApi';

// This is time on the fake clock, and covers a failing query's retries.
configure({ asyncUtilTimeout: 5000 });

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
  resetMockApi();
  mockDefaultResponses();
});

afterEach(assertNoUnexpectedRequests);
