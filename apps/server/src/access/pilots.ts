import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { deletionRequests } from '../features/deletion/tables';
import { friendships } from '../features/pilots/tables';

// Use these conditions in WHERE or ON. In the select list of a single-table query, Drizzle drops
// the table qualifiers that their subqueries depend on.

/** A pilot's id, or a column that holds one. */
export type PilotId = string | SQLWrapper;

function hasFriendship(firstId: PilotId, secondId: PilotId, status: 'accepted' | 'blocked'): SQL {
  const { requesterId, addresseeId } = friendships;
  return sql`${secondId} in (
    select ${addresseeId} from ${friendships}
      where ${requesterId} = ${firstId} and ${friendships.status} = ${status}
    union all
    select ${requesterId} from ${friendships}
      where ${addresseeId} = ${firstId} and ${friendships.status} = ${status}
  )`;
}

export function isFriend(viewerId: PilotId, pilotId: PilotId): SQL {
  return hasFriendship(viewerId, pilotId, 'accepted');
}

/** False from the moment that a pilot requests the deletion of their account. */
export function isActivePilot(pilotId: PilotId): SQL {
  return sql`not exists (
    select from ${deletionRequests} where ${deletionRequests.pilotId} = ${pilotId}
  )`;
}

/** The precondition for seeing anything of a pilot. A block hides both from each other. */
export function canViewPilot(viewerId: PilotId, pilotId: PilotId): SQL {
  return sql`(${isActivePilot(pilotId)} and not ${hasFriendship(viewerId, pilotId, 'blocked')})`;
}

/**
 * Whether the viewer's own list of blocks names a pilot. A pilot who blocked the viewer first stays
 * hidden, or blocking them in return would distinguish their block from a deleted account.
 */
export function canViewBlock(viewerId: string, pilotId: PilotId): SQL {
  return sql`(${isActivePilot(pilotId)} and ${pilotId} in (
    select own.addressee_id from ${friendships} own
    where own.requester_id = ${viewerId} and own.status = 'blocked' and not exists (
      select from ${friendships} earlier
      where earlier.requester_id = own.addressee_id and earlier.addressee_id = own.requester_id
        and earlier.created_at < own.created_at
    )
  ))`;
}
