import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/common/dates';

/** The time, renewed each minute and when the app returns to the front: a screen can stay open for days. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const renew = (): void => setNowMs(Date.now());
    const timer = setInterval(renew, MINUTE_MS);
    const unsubscribe = focusManager.subscribe(renew);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return nowMs;
}
