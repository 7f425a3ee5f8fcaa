import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { Notice } from '../../ui/Notice';
import { useTrackerList } from './queries';

/** Without it, "Not sharing" would tell a pilot whose tracker is on that nobody can see them. */
export function TrackerSharingNotice(): ReactNode {
  const { liveShare } = useSingleton(useAccount().data.settings);
  const { data, isFetched, isPaused } = useTrackerList();
  // With no signal the list cannot be loaded, and a satellite tracker still shares.
  const mayHaveTracker = data ? data.trackers.length > 0 : isFetched || isPaused;
  if (liveShare === 'off' || !mayHaveTracker) {
    return null;
  }
  return (
    <Notice message="A paired tracker shares your position even when this phone does not. Choose Off to stop both." />
  );
}
