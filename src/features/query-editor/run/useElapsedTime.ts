import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

/** Returns the milliseconds since `startedAt`. It reads the clock, so time spent in the background counts. */
export function useElapsedTime(startedAt: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now - startedAt;
}
