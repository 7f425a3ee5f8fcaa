import type { OwnLiveStatus, OwnLiveView } from '@flight-logger/contract';
import { eq, sql, type SQL } from 'drizzle-orm';

import { canViewPosition, isRetrieveMember, selectAudience } from '../../access/live';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import { countFollowLinks } from '../followLinks/queries';
import { profiles, settings } from '../profile/tables';
import { selectActiveSos, selectLandingReport } from '../safety/subqueries';
import { getRetentionCutoff } from './positions';
import { isPublisherAuthorized, type Publisher } from './publisher';

/** Returns the statuses by pilot id, without the publishers whose session has ended. */
export type OwnStatusFinder = (
  publishers: Publisher[],
  nowMs: number,
) => Promise<Map<string, OwnLiveStatus>>;

/** Building and planning the query take longer than running it, so it is prepared once. */
export function createOwnStatusFinder(database: Database): OwnStatusFinder {
  const { id, liveShare } = settings;
  const publishersJson = sql.placeholder('publishersJson');
  const query = database
    .select({
      id,
      liveShare,
      viewerCount: sql<number>`counts.viewer_count`,
      retrieveMemberCount: sql<number>`counts.retrieve_member_count`,
      sos: selectActiveSos(id, id),
      landingReport: selectLandingReport(id, id, sql.placeholder('cutoff')),
    })
    .from(sql`json_to_recordset(${publishersJson}) as publisher ("pilotId" uuid, "sessionId" uuid)`)
    .innerJoin(settings, eq(id, sql`publisher."pilotId"`))
    .crossJoinLateral(
      sql`(
      select count(*) filter (where can_view_position)::integer as viewer_count,
        count(*) filter (where is_retrieve)::integer as retrieve_member_count
      from ${selectAudience(id)} audience
    ) counts`,
    )
    .where(isPublisherAuthorized(sql`publisher."sessionId"`))
    .prepare('find_own_statuses');

  return async (publishers, nowMs) => {
    const rows = await query.execute({
      publishersJson: JSON.stringify(publishers, ['pilotId', 'sessionId']),
      cutoff: getRetentionCutoff(nowMs),
    });
    return new Map(rows.map((row) => [row.id, row]));
  };
}

function listContacts(database: Database, condition: SQL): Promise<OwnLiveView['retrieveMembers']> {
  return database
    .select({
      id: profiles.id,
      displayName: profiles.displayName,
      phoneNumber: sql<string | null>`nullif(${profiles.phoneNumber}, '')`,
    })
    .from(profiles)
    .where(condition)
    .orderBy(profiles.searchName, profiles.id);
}

export async function getOwnLiveView(
  database: Database,
  pilotId: string,
  nowMs: number,
): Promise<OwnLiveView> {
  const findOwnStatuses = createOwnStatusFinder(database);
  const status = (await findOwnStatuses([{ pilotId }], nowMs)).get(pilotId);
  if (!status) {
    throw createNotFoundError('Pilot');
  }
  const viewers = await listContacts(database, canViewPosition(profiles.id, pilotId));
  return {
    ...status,
    viewers: viewers.map(({ id, displayName }) => ({ id, displayName })),
    retrieveMembers: await listContacts(database, isRetrieveMember(profiles.id, pilotId)),
    followLinkCount: await countFollowLinks(database, pilotId, nowMs),
  };
}
