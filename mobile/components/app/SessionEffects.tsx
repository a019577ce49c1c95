import { useFormerGroupCleanup } from '@/hooks/useFormerGroupCleanup';
import { useRealtime } from '@/hooks/useRealtime';

/** Runs the background work of a signed-in session, whichever screen is open. */
export function SessionEffects() {
  useRealtime();
  useFormerGroupCleanup();
  return null;
}
