import { AxiosError, type AxiosResponse } from 'axios';

import type { Error as ApiError } from '@/services/api/generated';
import { client } from '@/services/api/generated/client.gen';
import type { OperationId } from '@/services/query/invalidate';

import { fakeNetInfo } from './fakes/netInfo';
import {
  findOperationId,
  type ApiRequest,
  type ApiResponse,
  type RequestConfig,
} from './operations';

type Responder<Id extends OperationId> = (
  request: ApiRequest<Id>,
) => ApiResponse<Id> | Promise<ApiResponse<Id>>;

/** Records each `{ path, query, body }` with which the app called the operation. */
type RequestSpy<Id extends OperationId> = jest.Mock<unknown, [ApiRequest<Id>]>;

const handlers = new Map<OperationId, { status: number; respond: jest.Mock }>();
const unexpectedRequests = new Set<string>();

/** Answers `operationId` with `response`, or with what a function returns, until it is replaced. */
export function mockApi<Id extends OperationId>(
  operationId: Id,
  response: ApiResponse<Id> | Responder<Id>,
): RequestSpy<Id> {
  const respond = jest.fn((request) =>
    typeof response === 'function' ? response(request) : response,
  );
  handlers.set(operationId, { status: 200, respond });
  return respond;
}

/** Makes `operationId` fail with `status` and the body `error`, until it is replaced. */
export function mockApiError<Id extends OperationId>(
  operationId: Id,
  status: number,
  error: ApiError,
): RequestSpy<Id> {
  const respond = jest.fn().mockReturnValue(error);
  handlers.set(operationId, { status, respond });
  return respond;
}

export function resetMockApi(): void {
  handlers.clear();
  unexpectedRequests.clear();
  client.setConfig({ adapter: answerRequest });
}

export function assertNoUnexpectedRequests(): void {
  if (unexpectedRequests.size === 0) return;
  throw new Error(`Declare a response with mockApi for: ${[...unexpectedRequests].join(', ')}`);
}

async function answerRequest(config: RequestConfig): Promise<AxiosResponse> {
  if (!fakeNetInfo.isConnected) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

  const operationId = findOperationId(config);
  const handler = operationId && handlers.get(operationId);
  if (!handler) {
    unexpectedRequests.add(`${operationId} (${config.method} ${config.url})`);
    throw new Error(`No response is declared for ${operationId}`);
  }

  const { status, respond } = handler;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const data = await respond({ path: config.path, query: config.query, body });
  const response = { status, statusText: '', headers: {}, data, config };
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  return response;
}
