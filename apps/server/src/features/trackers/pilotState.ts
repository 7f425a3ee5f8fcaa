import { and, eq, gt, gte, min } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { livePositions } from '../live/tables';
import { landingReports } from '../safety/tables';

/** The pilot's newest live position, from any source. */
export type PilotState = Pick<
  typeof livePositions.$inferSelect,
  't' | 'state' | 'stateChangedAt' | 'lastFlyingAt'
>;

/** A landing report ends the flight, even if no landed position has followed it. */
export async function findPilotState(
  database: Database,
  pilotId: string,
): Promise<PilotState | undefined> {
  const { t, state, stateChangedAt, lastFlyingAt } = livePositions;
  const [row] = await database
    .select({ t, state, stateChangedAt, lastFlyingAt, reportedAt: min(landingReports.reportedAt) })
    .from(livePositions)
    .leftJoin(
      landingReports,
      and(eq(landingReports.pilotId, pilotId), gte(landingReports.reportedAt, lastFlyingAt)),
    )
    .where(eq(livePositions.pilotId, pilotId))
    .groupBy(livePositions.pilotId);
  if (row?.state === 'flying' && row.reportedAt) {
    return { ...row, state: 'landed', stateChangedAt: row.reportedAt };
  }
  return row;
}

/**
 * A landing report counts only if it is newer than lastFlyingAt. One that waited for a mobile
 * signal is older than the fixes that a tracker sent from the ground before they showed the landing.
 */
export async function backdateLastFlyingTime(
  database: Database,
  pilotId: string,
  lastFlyingAt: string,
): Promise<void> {
  await database
    .update(livePositions)
    .set({ lastFlyingAt })
    .where(and(eq(livePositions.pilotId, pilotId), gt(livePositions.lastFlyingAt, lastFlyingAt)));
}
