import axios, { type AxiosError } from 'axios';

import { expireSession, getSessionToken } from '@/stores/session';

import { apiUrl } from './apiUrl';
import type { CreateClientConfig } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 20_000;

function expireRejectedSession(error: AxiosError): never {
  // A late response to an earlier session's request must not end the current session.
  const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
  if (error.response?.status === 401 && usedCurrentToken) expireSession();
  throw error;
}

/** Called once by the generated client. */
export const createClientConfig: CreateClientConfig = (config) => {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(null, expireRejectedSession);
  return { ...config, axios: instance, baseURL: apiUrl, auth: getSessionToken };
};
