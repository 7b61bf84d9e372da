import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `flush` on unmount and when the app leaves the foreground, after which it may be killed. */
export function useFlushOnExit(flush: () => unknown): void {
  const flushLatest = useEffectEvent(() => void flush());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') flushLatest();
    });
    return () => {
      subscription.remove();
      flushLatest();
    };
  }, []);
}
