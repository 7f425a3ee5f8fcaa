import { useEffect, useId } from 'react';

import { useRuntime } from '../RuntimeContext';

/** Keeps the screen on while the component is mounted. */
export function useKeepAwake(): void {
  const { log, services } = useRuntime();
  const tag = useId();
  useEffect(() => {
    const setEnabled = (isEnabled: boolean): void =>
      void services.keepAwake
        .setEnabled(isEnabled, tag)
        .catch((error) => log.recordError('Keep awake', error));
    setEnabled(true);
    return () => setEnabled(false);
  }, [log, services, tag]);
}
