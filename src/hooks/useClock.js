import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** The time in ms, updated every `intervalMs` while the screen is focused. */
export function useClock(intervalMs) {
  const isFocused = useIsFocused();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setNowMs(Date.now());
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isFocused]);
  return nowMs;
}
