import {
  FLYING_POSITION_INTERVAL_MS,
  TRAIL_DURATION_MS,
  type Trail,
} from '@flight-logger/contract';
import { and, eq, gt, gte, inArray, lte, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { getRetentionCutoff } from './positions';
import { livePositions, trailPoints } from './tables';

/** Returns the trails by pilot id. The caller checks that the viewer may see them. */
export async function findTrails(
  database: Database,
  pilotIds: string[],
  nowMs: number,
): Promise<Map<string, Trail>> {
  const { pilotId, t, lat, lon, altM } = trailPoints;
  const intervalMs = sql.raw(String(FLYING_POSITION_INTERVAL_MS));
  const intervalIndex = sql`floor(extract(epoch from ${t}) * 1000 / ${intervalMs})`;
  const trailStart = sql`${livePositions.t} - ${TRAIL_DURATION_MS} * interval '1 millisecond'`;
  const rows = await database
    .selectDistinctOn([pilotId, intervalIndex], { pilotId, point: { t, lat, lon, altM } })
    .from(livePositions)
    .innerJoin(trailPoints, and(eq(pilotId, livePositions.pilotId), gte(t, trailStart)))
    .where(and(inArray(livePositions.pilotId, pilotIds), gt(t, getRetentionCutoff(nowMs))))
    .orderBy(pilotId, intervalIndex, sql`${t} desc`);
  const trailByPilotId = new Map<string, Trail>(pilotIds.map((id) => [id, []]));
  rows.forEach((row) => trailByPilotId.get(row.pilotId)?.push(row.point));
  return trailByPilotId;
}

export async function deleteFixes(
  transaction: Database,
  pilotIds: string[] | SQLWrapper,
): Promise<void> {
  await transaction.delete(livePositions).where(inArray(livePositions.pilotId, pilotIds));
  await transaction.delete(trailPoints).where(inArray(trailPoints.pilotId, pilotIds));
}

export async function deleteFixesBefore(database: Database, cutoff: string): Promise<void> {
  // A locked row is receiving a new fix, and waiting for it could deadlock with that batch.
  const expiredIds = database
    .select({ pilotId: livePositions.pilotId })
    .from(livePositions)
    .where(lte(livePositions.t, cutoff))
    .for('update', { skipLocked: true });
  await database.delete(livePositions).where(inArray(livePositions.pilotId, expiredIds));
  await database.delete(trailPoints).where(lte(trailPoints.t, cutoff));
}
