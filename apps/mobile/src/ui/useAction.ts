import { useRef, useState } from 'react';

import { useRuntime } from '../RuntimeContext';

export interface AsyncAction<Args extends unknown[]> {
  /** Ignored while the previous run is pending, so a double tap acts once. */
  run(...args: Args): void;
  isPending: boolean;
  /** The error of the last run; show it with ErrorNotice. */
  error: unknown;
}

/** Runs what a tap starts, whether it writes locally or calls the server. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const { log } = useRuntime();
  const [state, setState] = useState<{ isPending: boolean; error?: unknown }>({ isPending: false });
  const isRunning = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ isPending: true });
    try {
      await action(...args);
      setState({ isPending: false });
    } catch (error) {
      log.recordError('Action', error);
      setState({ isPending: false, error });
    } finally {
      isRunning.current = false;
    }
  }

  return {
    run: (...args) => void runAction(...args),
    isPending: state.isPending,
    error: state.error,
  };
}
