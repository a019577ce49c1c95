import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const PRINT_ONLY_STYLE = `<style>
  @media screen { #printable { display: none; } }
  @media print {
    html, body { height: auto; overflow: visible; background: none !important; color-scheme: light !important; }
    body > :not(#printable) { display: none !important; }
  }
</style>`;

/**
 * expo-print ignores `html` on web, and mobile browsers cannot be relied on to print a frame. So
 * while the screen is focused, `html` is the document's print layout.
 */
export function usePrint(html: string): () => Promise<void> {
  useFocusEffect(
    useCallback(() => {
      const container = document.createElement('div');
      container.id = 'printable';
      container.innerHTML = PRINT_ONLY_STYLE + html;
      document.body.append(container);
      return () => container.remove();
    }, [html]),
  );
  return async () => window.print();
}
