import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import type { Recording } from './recording';

/** Returns the running recording, unless it belongs to another account. */
export function useRecording(): Recording | undefined {
  const { pilotId } = useAccount();
  return useStore(useRuntime().recorder.store, ({ recording }) =>
    recording?.pilotId === pilotId ? recording : undefined,
  );
}
