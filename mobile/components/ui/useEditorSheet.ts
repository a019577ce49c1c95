import { useState } from 'react';

/**
 * Holds the item that a sheet edits. The item is a snapshot, so a refetch changes nothing in an open
 * or closing sheet. `key` changes at each opening, which gives the sheet a new form.
 */
export function useEditorSheet<Item>() {
  const [state, setState] = useState<{ key: number; isOpen: boolean; item?: Item }>({
    key: 0,
    isOpen: false,
  });
  return {
    ...state,
    open: (item?: Item) => setState(({ key }) => ({ key: key + 1, isOpen: true, item })),
    close: () => setState((current) => ({ ...current, isOpen: false })),
  };
}
