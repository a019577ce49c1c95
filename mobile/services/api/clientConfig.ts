import type { AxiosError } from 'axios';

import { expireSession, getSessionToken } from '@/stores/session';

import { apiUrl } from './apiUrl';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 20_000;

function expireRejectedSession(error: AxiosError): never {
  // A late response to an earlier session's request must not end the current session.
  const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
  if (error.response?.status === 401 && usedCurrentToken) expireSession();
  throw error;
}

/** Connects the generated client to the server and the session. Call it once, at start. */
export function configureApiClient(): void {
  client.setConfig({ baseURL: apiUrl, auth: getSessionToken, timeout: REQUEST_TIMEOUT_MS });
  client.instance.interceptors.response.use(null, expireRejectedSession);
}
