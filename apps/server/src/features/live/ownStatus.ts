import type { OwnLiveStatus, OwnLiveView } from '@flight-logger/contract';
import { sql, type SQL } from 'drizzle-orm';

import { canViewPosition, isRetrieveMember, selectAudience } from '../../access/live';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import { sessions } from '../accounts/tables';
import { countFollowLinks } from '../followLinks/queries';
import { profiles, settings } from '../profile/tables';
import { selectActiveSos, selectLandingReport } from '../safety/subqueries';

export interface Publisher {
  pilotId: string;
  /** A tracker has none. */
  sessionId?: string;
}

/** Returns the statuses by pilot id, without the publishers whose session has ended. */
export async function findOwnStatuses(
  database: Database,
  publishers: Publisher[],
  nowMs: number,
): Promise<Map<string, OwnLiveStatus>> {
  const pilotIds = sql.param(publishers.map(({ pilotId }) => pilotId));
  const sessionIds = sql.param(publishers.map(({ sessionId }) => sessionId));
  const { rows } = await database.execute<OwnLiveStatus & { id: string }>(sql`
    select ${settings.id}, ${settings.liveShare} as "liveShare", counts.*,
      ${selectActiveSos(settings.id, settings.id)} as sos,
      ${selectLandingReport(settings.id, settings.id, nowMs)} as "landingReport"
    from unnest(${pilotIds}::uuid[], ${sessionIds}::uuid[]) as publisher (pilot_id, session_id)
    join ${settings} on ${settings.id} = publisher.pilot_id
    cross join lateral (
      select count(*) filter (where can_view_position)::integer as "viewerCount",
        count(*) filter (where is_retrieve)::integer as "retrieveMemberCount"
      from ${selectAudience(settings.id)} audience
    ) counts
    where publisher.session_id is null
      or exists (select from ${sessions} where ${sessions.id} = publisher.session_id)`);
  return new Map(rows.map((row) => [row.id, row]));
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
  const status = (await findOwnStatuses(database, [{ pilotId }], nowMs)).get(pilotId);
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
