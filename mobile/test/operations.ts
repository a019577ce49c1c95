import type { InternalAxiosRequestConfig } from 'axios';

import * as operations from '@/services/api/generated/sdk.gen';
import type { OperationId } from '@/services/query/invalidate';

type Operation<Id extends OperationId> = (typeof operations)[Id];

/** The parameters and body with which the app called an operation. */
export type ApiRequest<Id extends OperationId> = Pick<
  NonNullable<Parameters<Operation<Id>>[0]>,
  'path' | 'query' | 'body'
>;

/** The body of an operation's successful response. */
export type ApiResponse<Id extends OperationId> = Exclude<
  Awaited<ReturnType<Operation<Id>>>,
  Error
>['data'];

/** The generated client leaves its own options on the axios configuration. */
export type RequestConfig = InternalAxiosRequestConfig & {
  path?: Record<string, string>;
  query?: Record<string, unknown>;
};

type Route = { method: string; url: string };

/** A client that makes a generated function return its route instead of sending a request. */
const routeClient = Object.fromEntries(
  ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
    method,
    ({ url }: Route): Route => ({ method, url }),
  ]),
);

function getRoute(operationId: OperationId): Route {
  return Reflect.apply(operations[operationId], undefined, [{ client: routeClient }]);
}

/** Returns the operation of the contract that a request calls. */
export function findOperationId(config: RequestConfig): OperationId | undefined {
  const { pathname } = new URL(config.url ?? '');
  return (Object.keys(operations) as OperationId[]).find((operationId) => {
    const { method, url } = getRoute(operationId);
    const routePath = url.replace(/{(\w+)}/g, (_match, name) => config.path?.[name] ?? '');
    return method === config.method && routePath === decodeURIComponent(pathname);
  });
}
