import {
  STALE_POSITION_AGE_MS,
  type FollowView,
  type LandingStatus,
  type PositionSource,
  type SettingsFields,
} from '@flight-logger/contract';
import { formatAge, formatAltitude, formatSpeed, METRIC_UNITS } from '@flight-logger/core';
import { and, eq, gt } from 'drizzle-orm';

import { isSharingEnabled } from '../../access/live';
import type { Database } from '../../db/database';
import { getRetentionCutoff } from '../live/positions';
import { findTrails } from '../live/queries';
import { livePositions } from '../live/tables';
import { profiles, settings } from '../profile/tables';
import { selectActiveSos, selectLandingReport } from '../safety/subqueries';

const UNKNOWN_VALUE_TEXT = '–';

const TEXT_BY_STATUS = {
  flying: 'Flying',
  landed: 'Landed',
  ok: 'Landed and OK',
  need_lift: 'Needs a lift',
  picked_up: 'Picked up',
};

const TEXT_BY_SOURCE: Record<PositionSource, string> = {
  phone: 'From their phone',
  tracker: 'From their tracker',
  inreach: 'From their inReach',
  spot: 'From their SPOT',
  ogn: 'From the Open Glider Network',
  osmand: 'From their tracker app',
};

function formatPosition(
  { t, lat, lon, altM, speedKmh, state, source }: typeof livePositions.$inferSelect,
  landingStatus: LandingStatus | undefined,
  { altitudeUnit, speedUnit }: SettingsFields,
  nowMs: number,
): FollowView['position'] {
  const units = { ...METRIC_UNITS, altitude: altitudeUnit, speed: speedUnit };
  const ageMs = nowMs - Date.parse(t);
  const isStale = ageMs > STALE_POSITION_AGE_MS;
  const status = landingStatus ?? state;
  return {
    lat,
    lon,
    statusText: isStale && status === 'flying' ? 'Last seen flying' : TEXT_BY_STATUS[status],
    ageText: formatAge(ageMs),
    altitudeText: altM === null ? UNKNOWN_VALUE_TEXT : formatAltitude(altM, units).text,
    speedText: speedKmh === null ? UNKNOWN_VALUE_TEXT : formatSpeed(speedKmh, units).text,
    sourceText: TEXT_BY_SOURCE[source],
    isStale,
  };
}

export async function getFollowView(
  database: Database,
  pilotId: string,
  nowMs: number,
): Promise<FollowView> {
  const isCurrent = gt(livePositions.t, getRetentionCutoff(nowMs));
  const [{ displayName, pilotSettings, position, landingReport, sos }] = await database
    .select({
      displayName: profiles.displayName,
      pilotSettings: settings,
      position: livePositions,
      landingReport: selectLandingReport(pilotId, pilotId, getRetentionCutoff(nowMs)),
      sos: selectActiveSos(pilotId, pilotId),
    })
    .from(profiles)
    .innerJoin(settings, eq(settings.id, profiles.id))
    .leftJoin(livePositions, and(eq(livePositions.pilotId, pilotId), isCurrent, isSharingEnabled()))
    .where(eq(profiles.id, pilotId));
  if (!position) {
    return { displayName, position: null, trail: [] };
  }
  // A link never shows an SOS, but it must not say "OK" during one.
  const landingStatus = sos ? undefined : landingReport?.status;
  return {
    displayName,
    position: formatPosition(position, landingStatus, pilotSettings, nowMs),
    trail: (await findTrails(database, [pilotId], nowMs)).get(pilotId) ?? [],
  };
}
