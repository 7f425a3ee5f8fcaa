import type { LiveFix, PositionReport } from '@flight-logger/contract';
import { formatInstant, HOUR_MS, SECOND_MS } from '@flight-logger/core';
import { and, desc, eq } from 'drizzle-orm';

import { isSharingEnabled } from '../../access/live';
import type { Database } from '../../db/database';
import { settings } from '../profile/tables';
import { isSatelliteTracker } from './feeds/providers';
import { deriveSpeedKmh, getElapsedMs } from './fixes';
import { deriveState, isProbableTakeoff } from './flightState';
import { findLastAirborneFix } from './landingRules';
import { backdateLastFlyingTime, findPilotState, type PilotState } from './pilotState';
import { updateTracker } from './queries';
import { trackerFixes, trackers, type StoredFix, type TrackerRow } from './tables';

const MIN_STORED_FIX_INTERVAL_MS = 5 * SECOND_MS;
// At least 10 min of track, which is twice the longest window of the landing rules.
const RECENT_FIX_COUNT = 120;
// A gap as long as a night resets landedAt. A shorter one may be a tracker indoors.
const RESTART_MIN_GAP_MS = 6 * HOUR_MS;

interface IncomingFix extends LiveFix {
  heightAboveGroundM: number | null;
  isOnGround?: boolean;
}

interface RecordedFix extends PositionReport, Pick<TrackerRow, 'landedAt'> {}

/** What was known before a fix arrived. */
interface FixHistory {
  tracker: TrackerRow;
  pilot: PilotState | undefined;
  recentFixes: StoredFix[];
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

async function lockTracker(transaction: Database, id: string): Promise<TrackerRow | undefined> {
  const isTracker = eq(trackers.id, id);
  const [tracker] = await transaction.select().from(trackers).where(isTracker).for('no key update');
  return tracker;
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

/** Returns the value of the tracker's landedAt if the pilot is on the ground at t. */
function findLandingTime({ tracker, pilot, recentFixes }: FixHistory, t: string): string | null {
  const restartCutoff = formatInstant(Date.parse(t) - RESTART_MIN_GAP_MS);
  const lastFixAt = tracker.lastFixAt ?? '';
  const lastFlyingAt = pilot?.lastFlyingAt ?? '';
  const newLandedAt = pilot?.state === 'landed' ? pilot.stateChangedAt : t;
  if (lastFixAt <= restartCutoff) {
    return lastFlyingAt > restartCutoff ? newLandedAt : null;
  }
  const hasFlownSinceLastFix = recentFixes.at(-1)?.state === 'flying' || lastFlyingAt >= lastFixAt;
  return hasFlownSinceLastFix ? newLandedAt : tracker.landedAt;
}

function classifyFix(history: FixHistory, fix: IncomingFix): RecordedFix {
  const fixes = [...history.recentFixes, fix];
  const position = { ...fix, speedKmh: fix.speedKmh ?? deriveSpeedKmh(fixes) };
  const landedAt = findLandingTime(history, fix.t);
  // Pilots start satellite tracking to fly, so its first takeoff needs no evidence, as on the phone.
  const isFirstTakeoff =
    landedAt === null && isSatelliteTracker(history.tracker) && isProbableTakeoff(fixes);
  if (!fix.isOnGround && (isFirstTakeoff || deriveState(fixes, history.pilot) === 'flying')) {
    return { ...position, state: 'flying', landedAt: null };
  }
  return { ...position, state: 'landed', landedAt };
}

/**
 * Adds a fix to the tracker's track and returns it with its speed and state. Returns undefined if
 * the owner's sharing is off, or if the fix is not the tracker's newest.
 */
export async function recordFix(
  transaction: Database,
  { id: trackerId, ownerId: pilotId }: TrackerRow,
  fix: IncomingFix,
): Promise<RecordedFix | undefined> {
  async function insertFix(state: StoredFix['state']): Promise<void> {
    const row = { ...fix, trackerId, pilotId, state };
    await transaction.insert(trackerFixes).values(row).onConflictDoNothing();
  }

  const isSharing = await lockSharingSetting(transaction, pilotId);
  const tracker = isSharing ? await lockTracker(transaction, trackerId) : undefined;
  if (!tracker || fix.t <= (tracker.lastTrackEndAt ?? '')) {
    return undefined;
  }
  if (fix.t <= (tracker.lastFixAt ?? '')) {
    await insertFix(null);
    return undefined;
  }

  const recentFixes = await listRecentFixes(transaction, trackerId);
  const pilot = await findPilotState(transaction, pilotId);
  const recordedFix = classifyFix({ tracker, pilot, recentFixes }, fix);
  const { state, landedAt } = recordedFix;
  const previous = recentFixes.at(-1);
  if (state !== previous?.state || getElapsedMs(previous, fix) >= MIN_STORED_FIX_INTERVAL_MS) {
    await insertFix(state);
  }
  await updateTracker(transaction, trackerId, { lastFixAt: fix.t, landedAt });
  if (state === 'landed' && pilot?.state === 'flying' && fix.t > pilot.t) {
    const flightFixes = [...recentFixes, fix].filter(({ t }) => t >= pilot.stateChangedAt);
    const lastFlyingAt = findLastAirborneFix(flightFixes)?.t ?? pilot.stateChangedAt;
    await backdateLastFlyingTime(transaction, pilotId, lastFlyingAt);
  }
  return recordedFix;
}
