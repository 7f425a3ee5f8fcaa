import {
  MAX_PILOT_SEARCH_RESULT_COUNT,
  MAX_RELATED_PILOT_COUNT,
  type Pilot,
} from '@flight-logger/contract';
import { normalizeSearchText } from '@flight-logger/core';
import { and, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm';

import { canViewBlock, canViewPilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import { profiles } from '../profile/tables';
import { sites } from '../sites/tables';
import { friendships } from './tables';

interface PilotSelection {
  condition: SQL | undefined;
  /** Applied before the order by name. */
  order?: SQL[];
  limit: number;
}

/** A subquery of the viewer's friendships from their side, without others' blocks of them. */
function selectRelations(viewerId: string): SQL {
  return sql`(
    select addressee_id, is_addressee_retrieve, is_requester_retrieve,
      case status when 'pending' then 'request_sent' when 'accepted' then 'friend' else 'blocked' end
    from ${friendships} where requester_id = ${viewerId}
    union all
    select requester_id, is_requester_retrieve, is_addressee_retrieve,
      case status when 'pending' then 'request_received' else 'friend' end
    from ${friendships} where addressee_id = ${viewerId} and status <> 'blocked'
  ) relation (pilot_id, is_retrieve, is_caller_retrieve, relationship)`;
}

function findPilots(
  database: Database,
  viewerId: string,
  { condition, order = [], limit }: PilotSelection,
): Promise<Pilot[]> {
  const isVisible = or(canViewPilot(viewerId, profiles.id), canViewBlock(viewerId, profiles.id));
  return database
    .select({
      id: profiles.id,
      displayName: profiles.displayName,
      wingClass: profiles.wingClass,
      homeSiteName: sites.name,
      relationship: sql<Pilot['relationship']>`
        case when ${profiles.id} = ${viewerId} then 'self'
        else coalesce(relation.relationship, 'none') end`,
      isRetrieve: sql<boolean>`relation.is_retrieve is true`,
      isCallerRetrieve: sql<boolean>`relation.is_caller_retrieve is true`,
    })
    .from(profiles)
    .leftJoin(selectRelations(viewerId), sql`relation.pilot_id = ${profiles.id}`)
    .leftJoin(sites, eq(sites.id, profiles.homeSiteId))
    .where(and(condition, isVisible))
    .orderBy(...order, profiles.searchName, profiles.id)
    .limit(limit);
}

export async function getPilot(
  database: Database,
  viewerId: string,
  pilotId: string,
): Promise<Pilot> {
  const [pilot] = await findPilots(database, viewerId, {
    condition: eq(profiles.id, pilotId),
    limit: 1,
  });
  if (!pilot) {
    throw createNotFoundError('Pilot');
  }
  return pilot;
}

/** Finds the names that contain every word. Whole names come first, then matches at a word's start. */
export async function searchPilots(
  database: Database,
  viewerId: string,
  searchText: string,
): Promise<Pilot[]> {
  const text = normalizeSearchText(searchText);
  if (text === '') {
    return [];
  }
  const { id, searchName } = profiles;
  const wordConditions = text.split(' ').map((word) => sql`strpos(${searchName}, ${word}) > 0`);
  return findPilots(database, viewerId, {
    condition: and(...wordConditions, ne(id, viewerId), canViewPilot(viewerId, id)),
    order: [desc(eq(searchName, text)), desc(sql`strpos(' ' || ${searchName}, ${` ${text}`}) > 0`)],
    limit: MAX_PILOT_SEARCH_RESULT_COUNT,
  });
}

/** Received requests come last, so that no number of them can displace a friend. */
export function listRelatedPilots(database: Database, viewerId: string): Promise<Pilot[]> {
  return findPilots(database, viewerId, {
    condition: sql`relation.pilot_id is not null`,
    order: [sql`relation.relationship = 'request_received'`],
    limit: MAX_RELATED_PILOT_COUNT,
  });
}
