import { LANDED_SHARING_DURATION_MS, type LandingReport } from '@flight-logger/contract';
import { HOUR_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { getRetentionCutoff } from '../live/positions';
import { livePositions } from '../live/tables';
import {
  MAX_ALERT_FLIGHT_AGE_HOURS,
  selectActiveSos,
  selectLandingReport,
} from '../safety/subqueries';
import { isSatelliteTracker } from './feeds/providers';
import type { TrackerRow } from './tables';

function getSharingDurationMs(tracker: TrackerRow, report: LandingReport | null): number {
  switch (report?.status) {
    case 'picked_up':
      return 0;
    case 'ok':
      return LANDED_SHARING_DURATION_MS;
    case 'need_lift':
      return Infinity;
    case undefined:
      // Without a mobile signal the pilot can request no lift, and may be walking out or hurt.
      return isSatelliteTracker(tracker)
        ? MAX_ALERT_FLIGHT_AGE_HOURS * HOUR_MS
        : LANDED_SHARING_DURATION_MS;
  }
}

/** Whether viewers may see the fix that a tracker took at t, after the landing at landedAt. */
export async function isSharedAfterLanding(
  { database, clock }: ServerContext,
  tracker: TrackerRow,
  { t, landedAt }: { t: string; landedAt: string },
): Promise<boolean> {
  const { ownerId } = tracker;
  const [status] = await database
    .select({
      sos: selectActiveSos(ownerId, ownerId),
      report: selectLandingReport(ownerId, ownerId, getRetentionCutoff(clock.getTimeMs())),
    })
    .from(livePositions)
    .where(eq(livePositions.pilotId, ownerId));
  // The position has expired, or the pilot has deleted it with "Stop sharing".
  if (!status) {
    return false;
  }
  const endMs = Date.parse(landedAt) + getSharingDurationMs(tracker, status.report);
  // An SOS keeps positions going, but one raised after their end is for retrieve members alone.
  return Date.parse(t) < endMs || (status.sos !== null && Date.parse(status.sos.pressedAt) < endMs);
}
