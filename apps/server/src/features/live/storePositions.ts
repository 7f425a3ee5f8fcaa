import type { LivePosition } from '@flight-logger/contract';
import { sql } from 'drizzle-orm';

import { isSharingEnabled } from '../../access/live';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { settings } from '../profile/tables';
import { sendDueAlertsJob } from '../safety/jobDefinitions';
import { positionsAcceptedEvent, publishItems } from './events';
import { isPublisherAuthorized, type Publisher } from './publisher';
import { livePositions, trailPoints } from './tables';

export interface PositionWrite extends Publisher {
  position: LivePosition;
}

type AcceptedRow = { pilotId: string; hasResumed: boolean };

/**
 * The share lock on settings makes a concurrent "sharing off" either reject a fix or delete it.
 * Rows are locked in id order, so that the batches of two processes cannot deadlock.
 */
async function upsertPositions(
  transaction: Database,
  writes: PositionWrite[],
): Promise<AcceptedRow[]> {
  const fixes = writes.map(({ position, ...publisher }) => ({ ...publisher, ...position }));
  const { rows } = await transaction.execute<AcceptedRow>(sql`
    with accepted as (
      insert into ${livePositions} as stored (
        pilot_id, t, lat, lon, alt_m, speed_kmh, state, source, state_changed_at,
        last_flying_at, last_phone_flying_at
      )
      select "pilotId", t, lat, lon, "altM", "speedKmh", state, source, t,
        case when state = 'flying' then t end,
        case when state = 'flying' and source = 'phone' then t end
      from json_to_recordset(${JSON.stringify(fixes)}) as fix (
        "pilotId" uuid, "sessionId" uuid, t timestamptz, lat float8, lon float8,
        "altM" integer, "speedKmh" float8, state text, source text
      )
      where ${isPublisherAuthorized(sql`fix."sessionId"`)} and exists (
        select from ${settings}
        where ${settings.id} = fix."pilotId" and ${isSharingEnabled()}
        for share
      )
      order by fix."pilotId"
      on conflict (pilot_id) do update set
        t = excluded.t, lat = excluded.lat, lon = excluded.lon, alt_m = excluded.alt_m,
        speed_kmh = excluded.speed_kmh, state = excluded.state, source = excluded.source,
        state_changed_at =
          case when excluded.state = stored.state then stored.state_changed_at else excluded.t end,
        last_flying_at = coalesce(excluded.last_flying_at, stored.last_flying_at),
        last_phone_flying_at = coalesce(excluded.last_phone_flying_at, stored.last_phone_flying_at),
        is_no_response_alert_sent = stored.is_no_response_alert_sent and excluded.state = 'landed'
      where excluded.t > stored.t
      returning *
    ), trail as (
      insert into ${trailPoints} (pilot_id, t, lat, lon, alt_m)
      select pilot_id, date_trunc('second', t), lat, lon, alt_m from accepted
      on conflict do nothing
    )
    select pilot_id as "pilotId", timed_out_fix_at is not null as "hasResumed" from accepted`);
  return rows;
}

/**
 * Stores and publishes each position that is its sharing pilot's newest, and returns the ids of
 * those pilots. writes has at most one position for each pilot.
 */
export function storePositions(database: Database, writes: PositionWrite[]): Promise<Set<string>> {
  return database.transaction(async (transaction) => {
    const rows = await upsertPositions(transaction, writes);
    const acceptedIds = new Set(rows.map(({ pilotId }) => pilotId));
    const acceptedItems = writes
      .filter(({ pilotId }) => acceptedIds.has(pilotId))
      .map(({ pilotId, position }) => ({ pilotId, position }));
    await publishItems(transaction, positionsAcceptedEvent, acceptedItems);
    if (rows.some((row) => row.hasResumed)) {
      await enqueueJob(transaction, sendDueAlertsJob, {}, { key: sendDueAlertsJob.name });
    }
    return acceptedIds;
  });
}
