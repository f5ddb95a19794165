import { useEffect, useState } from 'react';

/** True once `isRunning` has lasted `durationMs`, so that a progress indicator does not flicker for fast work. */
export function useIsSlow(isRunning: boolean, durationMs = 400): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setIsSlow(true), durationMs);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [durationMs, isRunning]);
  return isRunning && isSlow;
}
