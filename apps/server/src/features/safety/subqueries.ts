import type { ActiveSos, LandingReport, LivePilot, LivePosition } from '@flight-logger/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isRetrieveMember } from '../../access/live';
import { canViewPilot, type PilotId } from '../../access/pilots';
import { MAX_CLOCK_SKEW_MS } from '../live/positions';
import { livePositions } from '../live/tables';
import { profiles } from '../profile/tables';
import { landingReports, liftOffers, sosEvents, sosViews } from './tables';

/** A tracker that stays on keeps a position current after its pilot's landing report has expired. */
export const MAX_ALERT_FLIGHT_AGE_HOURS = 12;

/** PostgreSQL's own JSON form of an instant has an offset where the contract needs "Z". */
function formatInstantColumn(column: SQLWrapper): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Those of memberIds who are still the pilot's retrieve members, and visible to the viewer. */
function selectMembers(viewerId: PilotId, pilotId: PilotId, memberIds: SQL): SQL {
  return sql`array(
    select json_build_object('id', member.id, 'displayName', member.display_name)
    from ${profiles} member
    where member.id = any(array(${memberIds}))
      and ${isRetrieveMember(sql`member.id`, pilotId)}
      and ${canViewPilot(viewerId, sql`member.id`)}
    order by member.search_name
  )`;
}

/** The pilot's newest active SOS. The caller checks that the viewer may see it. */
export function selectActiveSos(viewerId: PilotId, pilotId: PilotId): SQL<ActiveSos | null> {
  const seenByIds = sql`select viewer_id from ${sosViews} where sos_id = sos.id`;
  return sql`(
    select json_build_object(
      'id', sos.id,
      'pressedAt', ${formatInstantColumn(sql`sos.pressed_at`)},
      'seenBy', ${selectMembers(viewerId, pilotId, seenByIds)}
    )
    from ${sosEvents} sos
    where sos.pilot_id = ${pilotId} and sos.cancelled_at is null
    order by sos.pressed_at desc
    limit 1
  )`;
}

/** The newest position of the pilot's active SOS events. */
export function selectSosPosition(pilotId: PilotId): SQL<LivePosition | null> {
  return sql`(
    select sos.position from ${sosEvents} sos
    where sos.pilot_id = ${pilotId} and sos.cancelled_at is null
    order by sos.position ->> 't' desc nulls last
    limit 1
  )`;
}

/**
 * The pilot's current landing report. The caller checks that the viewer may see it. A later flying
 * fix ends it. Only a phone's ends a lift request: a tracker in a car can look like one in flight.
 */
export function selectLandingReport(
  viewerId: PilotId,
  pilotId: PilotId,
  retentionCutoff: string | SQLWrapper,
): SQL<LandingReport | null> {
  const driverIds = sql`select driver_id from ${liftOffers} where report_id = report.id`;
  return sql`(
    select json_build_object(
      'id', report.id,
      'status', report.status,
      'reportedAt', ${formatInstantColumn(sql`report.reported_at`)},
      'drivers', ${selectMembers(viewerId, pilotId, driverIds)}
    )
    from (
      select * from ${landingReports}
      where pilot_id = ${pilotId} and reported_at > ${retentionCutoff}
      order by reported_at desc
      limit 1
    ) report
    where not exists (
      select from ${livePositions}
      where pilot_id = report.pilot_id and report.reported_at < case report.status
        when 'need_lift' then last_phone_flying_at - ${MAX_CLOCK_SKEW_MS} * interval '1 millisecond'
        else last_flying_at
      end
    )
  )`;
}

/** The condition on `live_positions` that the pilot has reported since their last flying fix. */
export function hasResponded(): SQL {
  return sql`exists (
    select from ${landingReports}
    where ${landingReports.pilotId} = ${livePositions.pilotId}
      and ${landingReports.reportedAt} >= ${livePositions.lastFlyingAt}
  )`;
}

/** The alert that was sent for a row of `live_positions`, unless the pilot has responded since. */
export function selectAlert(): SQL<LivePilot['alert']> {
  return sql`case
    when ${hasResponded()} then null
    when ${livePositions.t} - ${livePositions.lastFlyingAt}
      > make_interval(hours => ${MAX_ALERT_FLIGHT_AGE_HOURS}) then null
    when ${livePositions.isNoResponseAlertSent} then 'no_response'
    when ${livePositions.timedOutFixAt} is not null then 'position_timeout'
  end`;
}
