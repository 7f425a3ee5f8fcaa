import { sql, type SQL } from 'drizzle-orm';

import { friendships } from '../features/pilots/tables';
import { settings } from '../features/profile/tables';
import { sosEvents } from '../features/safety/tables';
import { canViewPilot, isActivePilot, type PilotId } from './pilots';

/**
 * A subquery with a row for each friend of a pilot, which every live permission derives from:
 * viewer_id, is_retrieve (granted by the pilot) and can_view_position (by the sharing setting).
 */
export function selectAudience(pilotId: PilotId): SQL {
  const { requesterId, addresseeId, status, isRequesterRetrieve, isAddresseeRetrieve } =
    friendships;
  return sql`(
    select friend.viewer_id, friend.is_retrieve,
      sharing.live_share = 'friends' or (sharing.live_share = 'retrieve' and friend.is_retrieve)
        as can_view_position
    from (
      select ${addresseeId}, ${isAddresseeRetrieve} from ${friendships}
        where ${requesterId} = ${pilotId} and ${status} = 'accepted'
      union all
      select ${requesterId}, ${isRequesterRetrieve} from ${friendships}
        where ${addresseeId} = ${pilotId} and ${status} = 'accepted'
    ) friend (viewer_id, is_retrieve)
    join ${settings} sharing on sharing.id = ${pilotId}
    where ${isActivePilot(pilotId)} and ${canViewPilot(pilotId, sql`friend.viewer_id`)}
  )`;
}

export function isRetrieveMember(viewerId: PilotId, pilotId: PilotId): SQL {
  return sql`${viewerId} in (
    select viewer_id from ${selectAudience(pilotId)} audience where is_retrieve
  )`;
}

/** Whether the pilot's sharing setting names the viewer. */
export function canViewPosition(viewerId: PilotId, pilotId: PilotId): SQL {
  return sql`${viewerId} in (
    select viewer_id from ${selectAudience(pilotId)} audience where can_view_position
  )`;
}

export function hasActiveSos(pilotId: PilotId): SQL<boolean> {
  return sql`exists (
    select from ${sosEvents}
    where ${sosEvents.pilotId} = ${pilotId} and ${sosEvents.cancelledAt} is null
  )`;
}

/** The condition for a live channel. An SOS opens it to retrieve members whatever the setting. */
export function canFollowPilot(viewerId: PilotId, pilotId: PilotId): SQL {
  return sql`(${viewerId} = ${pilotId} or ${viewerId} in (
    select viewer_id from ${selectAudience(pilotId)} audience
    where can_view_position or (is_retrieve and ${hasActiveSos(pilotId)})
  ))`;
}

/** The condition on `settings` for storing a pilot's fixes. */
export function isSharingEnabled(): SQL {
  return sql`(${settings.liveShare} <> 'off' and ${isActivePilot(settings.id)})`;
}

/** Narrows a query by index, which a permission that contains OR cannot do. */
export function isPilotOrFriend(candidateId: PilotId, pilotId: PilotId): SQL {
  return sql`${candidateId} = any(
    array(select viewer_id from ${selectAudience(pilotId)} audience) || ${pilotId}::uuid
  )`;
}
