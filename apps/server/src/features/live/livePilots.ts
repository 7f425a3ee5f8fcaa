import type { LivePilot, LivePosition } from '@flight-logger/contract';
import { and, desc, eq, gt, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';

import {
  canFollowPilot,
  canViewPosition,
  isPilotOrFriend,
  isRetrieveMember,
} from '../../access/live';
import type { Database } from '../../db/database';
import { profiles } from '../profile/tables';
import { selectActiveSos, selectAlert, selectLandingReport } from '../safety/subqueries';
import { sosEvents } from '../safety/tables';
import { getRetentionCutoff, normalizePosition } from './positions';
import { findTrails } from './queries';
import { livePositions } from './tables';

interface PilotSnapshot extends Omit<LivePilot, 'trail'> {
  /** False for a retrieve member who sees the pilot only because of an SOS. */
  canViewTrail: boolean;
}

function selectIf<Value>(condition: SQL, value: SQL<Value>): SQL<Value | null> {
  return sql`case when ${condition} then ${value} end`;
}

function selectNewest(
  first: LivePosition | null,
  second: LivePosition | null,
): LivePosition | null {
  return second && second.t > (first?.t ?? '') ? second : first;
}

/** What viewerId may see of each pilot who meets condition and whom they may follow. */
async function listSnapshots(
  database: Database,
  viewerId: string,
  condition: SQL | undefined,
  nowMs: number,
): Promise<PilotSnapshot[]> {
  const { id, displayName, wingClass, phoneNumber } = profiles;
  const isViewer = sql`(${id} = ${viewerId} or ${canViewPosition(viewerId, id)})`;
  const isRetrieve = sql<boolean>`(${id} = ${viewerId} or ${isRetrieveMember(viewerId, id)})`;
  const sosPosition = database
    .select({ position: sosEvents.position })
    .from(sosEvents)
    .where(
      and(eq(sosEvents.pilotId, id), isNull(sosEvents.cancelledAt), isNotNull(sosEvents.position)),
    )
    .orderBy(desc(sql`${sosEvents.position} ->> 't'`))
    .limit(1);
  const rows = await database
    .select({
      id,
      displayName,
      wingClass,
      storedPosition: livePositions,
      landingReport: selectIf(isViewer, selectLandingReport(viewerId, id, nowMs)),
      isViewerRetrieve: isRetrieve,
      phoneNumber: selectIf(isRetrieve, sql<string | null>`nullif(${phoneNumber}, '')`),
      sos: selectIf(isRetrieve, selectActiveSos(viewerId, id)),
      sosPosition: selectIf(isRetrieve, sql<LivePosition | null>`${sosPosition}`),
      alert: selectIf(isRetrieve, selectAlert()),
    })
    .from(profiles)
    .leftJoin(
      livePositions,
      and(eq(livePositions.pilotId, id), gt(livePositions.t, getRetentionCutoff(nowMs)), isViewer),
    )
    .where(and(condition, canFollowPilot(viewerId, id)))
    .orderBy(profiles.searchName, id);

  return rows.map(({ storedPosition, sosPosition, ...pilot }) => {
    const position = selectNewest(storedPosition, sosPosition);
    return {
      ...pilot,
      position: position && normalizePosition(pilot.sos ? { ...position, state: 'sos' } : position),
      canViewTrail: storedPosition !== null,
    };
  });
}

export async function listLivePilots(
  database: Database,
  viewerId: string,
  nowMs: number,
): Promise<LivePilot[]> {
  const isFriend = and(isPilotOrFriend(profiles.id, viewerId), ne(profiles.id, viewerId));
  const pilots = await listSnapshots(database, viewerId, isFriend, nowMs);
  const trailPilotIds = pilots.filter((pilot) => pilot.canViewTrail).map((pilot) => pilot.id);
  const trailByPilotId = await findTrails(database, trailPilotIds, nowMs);
  return pilots.map((pilot) => ({ ...pilot, trail: trailByPilotId.get(pilot.id) ?? [] }));
}

/** Returns undefined if viewerId may not follow the pilot. */
export async function findPilotSnapshot(
  database: Database,
  viewerId: string,
  pilotId: string,
  nowMs: number,
): Promise<PilotSnapshot | undefined> {
  const [pilot] = await listSnapshots(database, viewerId, eq(profiles.id, pilotId), nowMs);
  return pilot;
}
