import { printAsync } from 'expo-print';

import { showToast } from '@/components/ui/Toast';

const DOCUMENT_HEAD =
  '<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">';

/** Returns a function that opens the system's print dialog with the HTML fragment `html`. */
export function usePrint(html: string): () => Promise<void> {
  return async () => {
    try {
      await printAsync({ html: DOCUMENT_HEAD + html });
    } catch (error) {
      if (!isCancellation(error)) showToast('That couldn’t be printed. Try again.', 'danger');
    }
  };
}

/** iOS rejects when the dialog is closed without printing. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
