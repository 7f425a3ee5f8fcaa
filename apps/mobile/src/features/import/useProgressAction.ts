import { useEffect, useRef, useState } from 'react';

import { useAction, type AsyncAction } from '../../ui/useAction';
import type { Progress, ProgressOptions } from './progress';

interface ProgressAction<Args extends unknown[]> extends AsyncAction<Args> {
  progress?: Progress;
  cancel(): void;
}

/** Runs a long action that reports progress. Closing the screen cancels it. */
export function useProgressAction<Args extends unknown[]>(
  action: (options: Required<ProgressOptions>, ...args: Args) => Promise<void>,
): ProgressAction<Args> {
  const [progress, setProgress] = useState<Progress>();
  const controller = useRef<AbortController>(undefined);
  const asyncAction = useAction((...args: Args) => {
    controller.current = new AbortController();
    setProgress(undefined);
    return action({ signal: controller.current.signal, onProgress: setProgress }, ...args);
  });
  useEffect(() => () => controller.current?.abort(), []);
  return { ...asyncAction, progress, cancel: () => controller.current?.abort() };
}
