import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);
const getSnapshot = () => onlineManager.isOnline();

/** Reports the connection state that pauses and resumes queries. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getSnapshot);
}
