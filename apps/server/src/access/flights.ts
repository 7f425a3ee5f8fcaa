import { sql, type SQL } from 'drizzle-orm';

import { flights } from '../features/flights/tables';
import { canViewPilot, isFriend } from './pilots';

/** The condition on `flights` for reading a flight or its track. */
export function canViewFlight(viewerId: string): SQL {
  const { pilotId, visibility } = flights;
  const isInAudience = sql`(
    ${visibility} = 'public' or (${visibility} = 'friends' and ${isFriend(viewerId, pilotId)})
  )`;
  return sql`(${pilotId} = ${viewerId} or (${isInAudience} and ${canViewPilot(viewerId, pilotId)}))`;
}
