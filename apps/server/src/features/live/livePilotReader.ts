import type { LivePilot, LivePosition } from '@flight-logger/contract';
import { and, eq, gt, ne, sql, type SQL } from 'drizzle-orm';

import {
  canFollowPilot,
  canViewPosition,
  hasActiveSos,
  isPilotOrFriend,
  isRetrieveMember,
} from '../../access/live';
import type { Database } from '../../db/database';
import { profiles } from '../profile/tables';
import {
  selectActiveSos,
  selectAlert,
  selectLandingReport,
  selectSosPosition,
} from '../safety/subqueries';
import { getRetentionCutoff, normalizePosition } from './positions';
import { findTrails } from './queries';
import { livePositions } from './tables';

interface PilotRow extends Omit<LivePilot, 'position' | 'trail'> {
  /** Null for a retrieve member who sees the pilot only because of an SOS. */
  sharedPosition: LivePosition | null;
  sosPosition: LivePosition | null;
  /** True also for a viewer who may not see the SOS. */
  hasSos: boolean;
}

interface PilotQuery {
  execute(values: { viewerId: string; cutoff: string; pilotId?: string }): Promise<PilotRow[]>;
}

const VIEWER_ID = sql.placeholder('viewerId');
const CUTOFF = sql.placeholder('cutoff');

function selectIf<Value>(condition: SQL, value: SQL<Value>): SQL<Value | null> {
  return sql`case when ${condition} then ${value} end`;
}

function prepareQuery(database: Database, name: string, condition: SQL | undefined): PilotQuery {
  const { id, displayName, wingClass, phoneNumber } = profiles;
  const isViewer = sql`(${id} = ${VIEWER_ID} or ${canViewPosition(VIEWER_ID, id)})`;
  const isRetrieve = sql<boolean>`(${id} = ${VIEWER_ID} or ${isRetrieveMember(VIEWER_ID, id)})`;
  return database
    .select({
      id,
      displayName,
      wingClass,
      sharedPosition: livePositions,
      landingReport: selectIf(isViewer, selectLandingReport(VIEWER_ID, id, CUTOFF)),
      isViewerRetrieve: isRetrieve,
      phoneNumber: selectIf(isRetrieve, sql<string | null>`nullif(${phoneNumber}, '')`),
      sos: selectIf(isRetrieve, selectActiveSos(VIEWER_ID, id)),
      sosPosition: selectIf(isRetrieve, selectSosPosition(id)),
      hasSos: hasActiveSos(id),
      alert: selectIf(isRetrieve, selectAlert()),
    })
    .from(profiles)
    .leftJoin(
      livePositions,
      and(eq(livePositions.pilotId, id), gt(livePositions.t, CUTOFF), isViewer),
    )
    .where(and(condition, canFollowPilot(VIEWER_ID, id)))
    .orderBy(profiles.searchName, id)
    .prepare(name);
}

function createLivePilot(row: PilotRow): Omit<LivePilot, 'trail'> {
  const { sharedPosition, sosPosition, hasSos, landingReport, ...pilot } = row;
  const isSosNewer = sosPosition && sosPosition.t > (sharedPosition?.t ?? '');
  const position = isSosNewer ? sosPosition : sharedPosition;
  return {
    ...pilot,
    position: position && normalizePosition(pilot.sos ? { ...position, state: 'sos' } : position),
    landingReport: hasSos && landingReport?.status === 'ok' ? null : landingReport,
  };
}

/**
 * Reads what a viewer may see of the pilots whom they may follow. Every subscription needs this,
 * and building and planning the query take far longer than running it, so it is prepared once.
 */
export class LivePilotReader {
  private readonly findQuery: PilotQuery;
  private readonly listQuery: PilotQuery;

  constructor(private readonly database: Database) {
    const hasId = eq(profiles.id, sql.placeholder('pilotId'));
    const isFriend = and(isPilotOrFriend(profiles.id, VIEWER_ID), ne(profiles.id, VIEWER_ID));
    this.findQuery = prepareQuery(database, 'find_live_pilot', hasId);
    this.listQuery = prepareQuery(database, 'list_live_pilots', isFriend);
  }

  /** Returns undefined if the viewer may not follow the pilot. */
  async findPilot(
    viewerId: string,
    pilotId: string,
    nowMs: number,
  ): Promise<Omit<LivePilot, 'trail'> | undefined> {
    const cutoff = getRetentionCutoff(nowMs);
    const [row] = await this.findQuery.execute({ viewerId, pilotId, cutoff });
    return row && createLivePilot(row);
  }

  async listPilots(viewerId: string, nowMs: number): Promise<LivePilot[]> {
    const rows = await this.listQuery.execute({ viewerId, cutoff: getRetentionCutoff(nowMs) });
    const sharingIds = rows.filter((row) => row.sharedPosition).map((row) => row.id);
    const trailByPilotId = await findTrails(this.database, sharingIds, nowMs);
    return rows.map((row) => ({
      ...createLivePilot(row),
      trail: trailByPilotId.get(row.id) ?? [],
    }));
  }
}
