import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Calls `onMove` with -1 for the left arrow key and 1 for the right, while the screen has focus. */
export function useArrowKeys(onMove: (offset: number) => void): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    function handleKeyDown({ key, target }: KeyboardEvent) {
      if (target instanceof HTMLElement && target.matches('input, textarea')) return;
      if (key === 'ArrowLeft') onMove(-1);
      if (key === 'ArrowRight') onMove(1);
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [isFocused, onMove]);
}
