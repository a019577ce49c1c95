import { useRef, useState } from 'react';

/** Wraps `action` so that it is not called again while a promise that it returned is pending. */
export function usePendingAction(action: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // Two presses can arrive before the state above is rendered.
  const isPendingRef = useRef(false);

  async function runAction() {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    await result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, runAction };
}
