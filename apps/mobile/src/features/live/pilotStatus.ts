import {
  POSITION_RETENTION_MS,
  STALE_POSITION_AGE_MS,
  type LivePilot,
  type LivePosition,
  type PositionSource,
} from '@flight-logger/contract';
import { formatAge, getDistanceM, type LatLon } from '@flight-logger/core';

import type { ColorName } from '../../ui/theme';
import { formatPilotName } from '../pilots/labels';
import type { Format } from '../profile/useFormat';

/** The most urgent first. */
const STATUSES = [
  'sos',
  'no_response',
  'position_timeout',
  'need_lift',
  'flying',
  'landed',
  'ok',
  'picked_up',
] as const;
export type PilotStatus = (typeof STATUSES)[number];

const COLOR_BY_STATUS: Record<PilotStatus, ColorName> = {
  sos: 'danger',
  no_response: 'danger',
  position_timeout: 'warning',
  need_lift: 'warning',
  flying: 'success',
  landed: 'accent',
  ok: 'accent',
  picked_up: 'accent',
};

const TITLE_BY_STATUS: Partial<Record<PilotStatus, (name: string) => string>> = {
  sos: (name) => `SOS from ${name}`,
  no_response: (name) => `Check on ${name}`,
  position_timeout: (name) => `No position from ${name}`,
  need_lift: (name) => `${name} needs a lift`,
  ok: (name) => `${name} is OK`,
  picked_up: (name) => `${name} was picked up`,
};

const LABEL_BY_SOURCE: Record<PositionSource, string | undefined> = {
  phone: undefined,
  tracker: 'Via tracker',
  inreach: 'Via inReach',
  spot: 'Via SPOT',
  ogn: 'Via Open Glider Network',
  osmand: 'Via tracker app',
};

/** A pilot who has something to show. */
export interface ActivePilot extends LivePilot {
  status: PilotStatus;
  title: string;
  isStale: boolean;
  color: ColorName;
}

function getStatus({ sos, alert, landingReport, position }: LivePilot): PilotStatus | undefined {
  return sos ? 'sos' : (alert ?? landingReport?.status ?? position?.state);
}

/** Returns the most urgent first, and otherwise keeps the order. */
export function getActivePilots(pilots: LivePilot[], nowMs: number): ActivePilot[] {
  const activePilots: ActivePilot[] = [];
  for (const pilot of pilots) {
    const status = getStatus(pilot);
    const ageMs = pilot.position ? nowMs - Date.parse(pilot.position.t) : 0;
    if (status && (status === 'sos' || ageMs < POSITION_RETENTION_MS)) {
      const name = formatPilotName(pilot.displayName);
      const title = TITLE_BY_STATUS[status]?.(name) ?? name;
      const isStale = ageMs > STALE_POSITION_AGE_MS;
      const color = isStale && status !== 'sos' ? 'textSecondary' : COLOR_BY_STATUS[status];
      activePilots.push({ ...pilot, status, title, isStale, color });
    }
  }
  return activePilots.sort(
    (first, second) => STATUSES.indexOf(first.status) - STATUSES.indexOf(second.status),
  );
}

function describeState(
  { state, altM, speedKmh }: LivePosition,
  isStale: boolean,
  format: Format,
): string[] {
  const altitudeTexts = altM === null ? [] : [format.altitude(altM).text];
  if (state === 'landed') {
    return ['On the ground'];
  }
  if (state === 'sos') {
    return altitudeTexts;
  }
  const speedTexts = speedKmh === null ? [] : [format.speed(speedKmh).text];
  return isStale ? ['Last seen flying'] : ['Flying', ...altitudeTexts, ...speedTexts];
}

/**
 * Formats "Flying · 2,140 m · 32 km/h · 8 s ago". A second line names a tracker, and gives the
 * distance from origin to a pilot who is not flying.
 */
export function describePosition(
  { position, isStale }: ActivePilot,
  { nowMs, format, origin }: { nowMs: number; format: Format; origin?: LatLon },
): string {
  if (!position) {
    return 'No position yet';
  }
  const hasDistance = origin && position.state !== 'flying';
  const age = formatAge(nowMs - Date.parse(position.t));
  const summary = [...describeState(position, isStale, format), age].join(' · ');
  const details = [
    hasDistance && `${format.distance(getDistanceM(origin, position)).text} away`,
    LABEL_BY_SOURCE[position.source],
  ].filter(Boolean);
  return details.length > 0 ? `${summary}\n${details.join(' · ')}` : summary;
}
