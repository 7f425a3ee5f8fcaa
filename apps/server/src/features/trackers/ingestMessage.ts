import type { LiveFix } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import type { ServerContext } from '../../context';
import { getRetentionCutoff, isFutureDated } from '../live/positions';
import { isSharedAfterLanding } from './landedSharing';
import type { TrackerMessage } from './message';
import { updateTracker } from './queries';
import { recordFix } from './recordFix';
import { applyStatus } from './statuses';
import type { TrackerRow } from './tables';

/** A failure of the terrain data must not lose the fix. */
async function findHeightAboveGroundM(
  { maps, logger }: ServerContext,
  fix: LiveFix,
): Promise<number | null> {
  try {
    const [groundAltM] = await maps.getElevationsM([fix]);
    return fix.altM === null || groundAltM === null ? null : fix.altM - groundAltM;
  } catch (error) {
    logger.warn({ error }, 'Terrain lookup for a tracker fix failed');
    return null;
  }
}

async function ingestFix(
  context: ServerContext,
  tracker: TrackerRow,
  fix: LiveFix & Pick<TrackerMessage, 'isOnGround'>,
): Promise<void> {
  const heightAboveGroundM = await findHeightAboveGroundM(context, fix);
  const report = await context.database.transaction((transaction) =>
    recordFix(transaction, tracker, { ...fix, heightAboveGroundM }),
  );
  if (!report) {
    return;
  }
  const { t, landedAt } = report;
  if (landedAt && !(await isSharedAfterLanding(context, tracker, { t, landedAt }))) {
    return;
  }
  await context.positions.ingestTrackerFix(tracker.ownerId, { ...report, source: tracker.type });
  // The same status after the next landing is then a new report, not a repetition.
  if (report.state === 'flying' && (tracker.status === 'ok' || tracker.status === 'need_lift')) {
    await applyStatus(context, tracker, { status: 'normal', t, fix });
  }
}

function getFix({ timeMs, position }: TrackerMessage): LiveFix | null {
  return position && { ...position, t: formatInstant(timeMs) };
}

function hasValidTime({ timeMs }: TrackerMessage, nowMs: number): boolean {
  const t = formatInstant(timeMs);
  return t > getRetentionCutoff(nowMs) && !isFutureDated({ t }, nowMs);
}

export async function ingestStatus(
  context: ServerContext,
  tracker: TrackerRow,
  message: TrackerMessage,
): Promise<void> {
  const { status, timeMs } = message;
  const nowMs = context.clock.getTimeMs();
  // An emergency counts even if the device's clock is ahead.
  if (status === 'emergency' || (status && hasValidTime(message, nowMs))) {
    const t = formatInstant(Math.min(timeMs, nowMs));
    await applyStatus(context, tracker, { status, t, fix: getFix(message) });
  }
}

/** The one entry for the messages of every protocol. Await a tracker's messages oldest first. */
export async function ingestMessage(
  context: ServerContext,
  tracker: TrackerRow,
  message: TrackerMessage,
): Promise<void> {
  await ingestStatus(context, tracker, message);
  const fix = getFix(message);
  if (fix && hasValidTime(message, context.clock.getTimeMs())) {
    await ingestFix(context, tracker, { ...fix, isOnGround: message.isOnGround });
  }
}

/** Ingests a message that a device has sent just now, as opposed to one from a feed's history. */
export async function receiveMessage(
  context: ServerContext,
  tracker: TrackerRow,
  message: TrackerMessage,
): Promise<void> {
  const nowMs = context.clock.getTimeMs();
  await ingestMessage(context, tracker, message);
  await updateTracker(context.database, tracker.id, {
    lastSeenAt: formatInstant(nowMs),
    errorCode: isFutureDated({ t: formatInstant(message.timeMs) }, nowMs) ? 'future_dated' : null,
  });
}
