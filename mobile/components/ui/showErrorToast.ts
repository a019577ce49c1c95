import { getErrorMessage } from '@/services/api/errors';

import { showToast } from './Toast';

/** Reports the failure of an action that has no form or dialog to show it in. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}
