import { useEffect, useState } from 'react';

import { formatAge } from '@/utils/formatAge';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns how long ago `instant` was, and keeps that current while the screen stays open. */
export function useAgeText(instant: string): string {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return formatAge(instant, nowMs);
}
