import { randomUUID } from 'node:crypto';

import type { LiveFix } from '@flight-logger/contract';
import { HOUR_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { reportLandingStatus } from '../safety/landingReports';
import { cancelSos, raiseSos } from '../safety/sos';
import { lockPilotData } from '../sync/revisions';
import type { TrackerStatus } from './message';
import { lockSharingSetting } from './recordFix';
import { trackers, type TrackerRow } from './tables';

// SPOT and FANET repeat a status every few minutes, and may just stop when it is over.
const REPETITION_TIMEOUT_MS = HOUR_MS;
// An inReach states the end of an emergency, and can be silent for hours during one.
const INREACH_REPETITION_TIMEOUT_MS = 24 * HOUR_MS;

interface StatusReport {
  status: TrackerStatus;
  t: string;
  fix: LiveFix | null;
}

type Context = Pick<ServerContext, 'database' | 'clock'>;

/** An emergency may carry the time of the fix before it, so it wins a tie. */
function isOutdated({ statusAt }: TrackerRow, { status, t }: StatusReport): boolean {
  return status === 'emergency' ? t < statusAt : t <= statusAt;
}

function isRepetition(tracker: TrackerRow, { status, t }: StatusReport): boolean {
  const timeoutMs =
    tracker.type === 'inreach' ? INREACH_REPETITION_TIMEOUT_MS : REPETITION_TIMEOUT_MS;
  return status === tracker.status && Date.parse(t) - Date.parse(tracker.statusAt) <= timeoutMs;
}

/** tracker is the row as it was before the report. */
async function announceStatus(
  context: Context,
  tracker: TrackerRow,
  { id, status, t, fix }: StatusReport & { id: string },
): Promise<void> {
  const pilotId = tracker.ownerId;
  if (status === 'emergency') {
    await raiseSos(context, { id, pilotId, pressedAt: t, fix, source: tracker.type });
  } else if (status === 'emergency_cancelled' && tracker.status === 'emergency') {
    await cancelSos(context, { id: tracker.statusEventId, pilotId });
  } else if (status === 'ok' || status === 'need_lift') {
    const isSharing = await lockSharingSetting(context.database, pilotId);
    if (isSharing) {
      await reportLandingStatus(context, { id, pilotId, status, reportedAt: t });
    }
  }
}

/** Turns a status into one SOS or one landing report, however often the device repeats it. */
export function applyStatus(
  { database, clock }: Context,
  { id: trackerId, ownerId }: TrackerRow,
  report: StatusReport,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockPilotData(transaction, ownerId);
    const [tracker] = await transaction.select().from(trackers).where(eq(trackers.id, trackerId));
    if (!tracker || isOutdated(tracker, report)) {
      return;
    }
    const id = isRepetition(tracker, report) ? tracker.statusEventId : randomUUID();
    await transaction
      .update(trackers)
      .set({ status: report.status, statusAt: report.t, statusEventId: id })
      .where(eq(trackers.id, trackerId));
    await announceStatus({ database: transaction, clock }, tracker, { ...report, id });
  });
}
