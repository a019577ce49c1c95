import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the `callback` of the latest render. */
export function useLatestCallback<Argument, Result>(callback: (argument: Argument) => Result) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument: Argument) => callbackRef.current(argument), []);
}
