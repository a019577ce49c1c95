import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

type QueueEntry = { id: string; parentId: string | null };

const useQueueStore = create<{ entries: QueueEntry[] }>(() => ({ entries: [] }));

function addEntry(entry: QueueEntry) {
  useQueueStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

function removeEntry(id: string) {
  useQueueStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));
}

type ModalQueueOptions = QueueEntry & {
  isOpen: boolean;
  /** Hides an open modal without closing it. */
  isSuspended?: boolean;
  onClosed?: () => void;
};

/**
 * Orders modals as iOS requires, on every platform. A view controller presents one modal at a
 * time, so a modal waits until its sibling is dismissed, and a parent stays until its child is.
 */
export function useModalQueue({ id, parentId, isOpen, isSuspended, onClosed }: ModalQueueOptions) {
  const queueIndex = useQueueStore(({ entries }) =>
    entries.filter((entry) => entry.parentId === parentId).findIndex((entry) => entry.id === id),
  );
  const hasChild = useQueueStore(({ entries }) => entries.some((entry) => entry.parentId === id));
  const isQueued = queueIndex >= 0;
  const isRequested = isOpen && !isSuspended;
  const isClosing = isQueued && !isRequested && !hasChild;
  const isVisible = queueIndex === 0 && !isClosing;
  const wasPresentedRef = useRef(false);
  const wasOpenRef = useRef(false);

  function handleDismiss() {
    wasPresentedRef.current = false;
    removeEntry(id);
  }

  useEffect(() => {
    if (isRequested && !isQueued) addEntry({ id, parentId });
  }, [id, parentId, isRequested, isQueued]);

  useEffect(() => {
    if (isVisible) wasPresentedRef.current = true;
    // Modal calls onDismiss neither on Android nor for a modal that was never presented.
    if (isClosing && (Platform.OS === 'android' || !wasPresentedRef.current)) handleDismiss();
  });

  useEffect(() => {
    const isClosed = !isOpen && !isQueued;
    if (isClosed && wasOpenRef.current) onClosed?.();
    wasOpenRef.current = !isClosed;
  });

  useEffect(() => () => removeEntry(id), [id]);

  return { isVisible, hasChild, handleDismiss };
}
