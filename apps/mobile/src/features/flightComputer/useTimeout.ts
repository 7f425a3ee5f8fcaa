import { useEffect, useRef } from 'react';

/** Returns a timer that calls onTimeout delayMs after its latest start, unless it is unmounted. */
export function useTimeout(
  onTimeout: () => void,
  delayMs: number,
): { start(): void; cancel(): void } {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return {
    start() {
      clearTimeout(timer.current);
      timer.current = setTimeout(onTimeout, delayMs);
    },
    cancel: () => clearTimeout(timer.current),
  };
}
