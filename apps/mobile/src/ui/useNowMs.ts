import { useEffect, useState } from 'react';

import { useServices } from '../RuntimeContext';

/** Returns the current time, and renders again every intervalMs. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return nowMs;
}
