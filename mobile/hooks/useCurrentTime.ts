import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, updated each minute and on a return to the foreground. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setNowMs(Date.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return nowMs;
}
