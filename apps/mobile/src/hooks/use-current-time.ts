import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 30_000;

/** The time for texts such as "2 min ago". It advances twice a minute and on resume. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useEffect(() => {
    const updateTime = () => setCurrentTime(new Date());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return currentTime;
}
