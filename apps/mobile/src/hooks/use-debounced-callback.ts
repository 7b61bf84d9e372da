import { useEffect, useRef } from 'react';

/** Returns a function that runs `callback` `delayMs` after its last call, unless unmounted by then. */
export function useDebouncedCallback(callback: () => void, delayMs: number): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return () => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(callback, delayMs);
  };
}
