import { useStore } from 'zustand';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import type { LiveShare } from './audience';
import { useLive } from './useLive';

/** 'armed' starts at takeoff, 'ready' needs a tap, and 'idle' needs a recording. */
export type SharingStatus = 'off' | 'idle' | 'ready' | 'armed' | 'sharing' | 'failing';

export function useSharing(): { status: SharingStatus; liveShare: LiveShare } {
  const live = useLive();
  const { liveShare, autoShareOnTakeoff } = useSingleton(useAccount().data.settings);
  const { recordingId, choice, takeoffMs } = useStore(live.sharing.store);
  const { intervalMs, hasFailed } = useStore(live.publisher.store);

  function getStatus(): SharingStatus {
    if (liveShare === 'off') {
      return 'off';
    }
    if (intervalMs !== undefined) {
      return hasFailed || !live.audience.canSend ? 'failing' : 'sharing';
    }
    if (!recordingId) {
      return 'idle';
    }
    return autoShareOnTakeoff && !choice && takeoffMs === undefined ? 'armed' : 'ready';
  }

  return { status: getStatus(), liveShare };
}
