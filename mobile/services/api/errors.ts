import { isAxiosError } from 'axios';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { Error as ApiError } from './generated';

/** Returns the server's error body, or undefined for any other failure, a proxy's page included. */
export function getApiError(error: unknown): ApiError | undefined {
  const body = isAxiosError<ApiError | undefined>(error) ? error.response?.data : undefined;
  return body?.code && body.message ? body : undefined;
}

/** Returns the HTTP status of a failed request, or undefined when no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Reports whether a request failed without a response: no network, no server or a timeout. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Reports whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && status < 500 && status !== 429;
}

/** Returns the text to show to the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return 'Needs connection';
  return getApiError(error)?.message ?? 'Something went wrong. Please try again.';
}

/** Sets `error` on the field that the server named, or on `root` if `form` has no such value. */
export function setFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const field = getApiError(error)?.field as FieldPath<Values> | undefined;
  const name = field && form.getValues(field) !== undefined ? field : 'root';
  form.setError(name, { type: 'server', message: getErrorMessage(error) }, { shouldFocus: true });
}
