import type { LiveFix, PositionReport } from '@flight-logger/contract';
import { SECOND_MS } from '@flight-logger/core';
import { and, desc, eq } from 'drizzle-orm';

import { isSharingEnabled } from '../../access/live';
import type { Database } from '../../db/database';
import { livePositions } from '../live/tables';
import { settings } from '../profile/tables';
import { hasResponded } from '../safety/subqueries';
import { deriveSpeedKmh, deriveState, type PilotState } from './flightState';
import { trackerFixes, type StoredFix, type TrackerRow } from './tables';

const MIN_STORED_FIX_INTERVAL_MS = 5 * SECOND_MS;
// At least 10 min of track, which is twice the longest window of the landing rules.
const RECENT_FIX_COUNT = 120;

interface IncomingFix extends LiveFix {
  heightAboveGroundM: number | null;
  isOnGround?: boolean;
}

/** Returns whether the pilot shares, and keeps that from changing until the transaction ends. */
export async function lockSharingSetting(transaction: Database, pilotId: string): Promise<boolean> {
  const rows = await transaction
    .select({ id: settings.id })
    .from(settings)
    .where(and(eq(settings.id, pilotId), isSharingEnabled()))
    .for('share');
  return rows.length > 0;
}

async function findPilotState(
  database: Database,
  pilotId: string,
): Promise<PilotState | undefined> {
  const isPilot = eq(livePositions.pilotId, pilotId);
  const [position] = await database.select().from(livePositions).where(isPilot);
  if (!position) {
    return undefined;
  }
  const respondedCount = await database.$count(livePositions, and(isPilot, hasResponded()));
  return { ...position, hasReportedLanding: respondedCount > 0 };
}

async function listRecentFixes(database: Database, trackerId: string): Promise<StoredFix[]> {
  const newestFirst = await database
    .select()
    .from(trackerFixes)
    .where(eq(trackerFixes.trackerId, trackerId))
    .orderBy(desc(trackerFixes.t))
    .limit(RECENT_FIX_COUNT);
  return newestFirst.reverse();
}

/**
 * Adds a fix to the tracker's track and returns it with its speed and state. Returns undefined if
 * the owner's sharing is off, or if the fix is not the tracker's newest.
 */
export async function recordFix(
  transaction: Database,
  { id: trackerId, ownerId: pilotId, lastTrackEndAt }: TrackerRow,
  fix: IncomingFix,
): Promise<PositionReport | undefined> {
  async function insertFix(state: StoredFix['state']): Promise<void> {
    const row = { ...fix, trackerId, pilotId, state };
    await transaction.insert(trackerFixes).values(row).onConflictDoNothing();
  }

  const isSharing = await lockSharingSetting(transaction, pilotId);
  if (!isSharing || (lastTrackEndAt && fix.t <= lastTrackEndAt)) {
    return undefined;
  }
  const recentFixes = await listRecentFixes(transaction, trackerId);
  const previous = recentFixes.at(-1);
  if (previous && fix.t <= previous.t) {
    await insertFix(null);
    return undefined;
  }

  const fixes = [...recentFixes, fix];
  const state = fix.isOnGround
    ? 'landed'
    : deriveState(fixes, await findPilotState(transaction, pilotId));
  if (
    state !== previous?.state ||
    Date.parse(fix.t) - Date.parse(previous.t) >= MIN_STORED_FIX_INTERVAL_MS
  ) {
    await insertFix(state);
  }
  return { ...fix, speedKmh: fix.speedKmh ?? deriveSpeedKmh(fixes), state };
}
