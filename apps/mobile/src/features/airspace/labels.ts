import type { AirspaceSource } from '@flight-logger/contract';
import {
  formatAirspaceLimit,
  getAirspaceCategory,
  formatLocalTime,
  getLocalDate,
  type Airspace,
  type AirspaceActivation,
  type AirspaceCategory,
  type Units,
} from '@flight-logger/core';

import { formatDate } from '../../ui/dates';
import { formatCount } from '../../ui/formatCount';
import type { LoadedRegion } from './useAirspaceRegion';

const MAX_LISTED_ACTIVATION_COUNT = 3;

export const NOTAM_CAVEAT = 'NOTAMs are not included.';

export const CATEGORY_LABELS: Record<AirspaceCategory, string> = {
  prohibited: 'Prohibited',
  restricted: 'Restricted',
  danger: 'Danger area',
  controlled: 'Controlled',
  radioOrTransponder: 'Radio or transponder zone',
  airSport: 'Gliding and air sport',
  classE: 'Class E',
  other: 'Other',
};

/** Formats "Controlled, class D, CTR" or "Restricted". */
export function formatAirspaceKind(airspace: Airspace): string {
  const { airspaceClass, type } = airspace;
  const category = getAirspaceCategory(airspace);
  if (category === 'classE') {
    return CATEGORY_LABELS.classE;
  }
  const icaoClass = /^[A-G]$/.test(airspaceClass) ? [`class ${airspaceClass}`] : [];
  // The category already names a code of one letter, and UNC means unclassified.
  const codes = [airspaceClass, type ?? ''].filter((code) => code.length > 1 && code !== 'UNC');
  return [CATEGORY_LABELS[category], ...icaoClass, ...new Set(codes)].join(', ');
}

/** Without units, the limits are as published. */
export function formatAirspaceLimits({ floor, ceiling }: Airspace, units?: Units): string {
  return `${formatAirspaceLimit(floor, units)} – ${formatAirspaceLimit(ceiling, units)}`;
}

export function formatAirspaceSource({ name, date }: AirspaceSource): string {
  return `${name}, ${formatDate(date, 'date')}`;
}

export const COVERAGE_PROBLEMS: Record<LoadedRegion['coverage'], string | undefined> = {
  tooLarge: 'Area too large for airspace',
  loading: 'Loading airspace…',
  missing: 'Airspace here is not fully downloaded',
  none: 'No airspace data here',
  partial: 'No airspace data for part of this area',
  edge: 'Airspace data may not cover all of this',
  full: undefined,
};

function formatUtcTime(timeMs: number): string {
  return `${formatDate(getLocalDate(timeMs, 0), 'date')} ${formatLocalTime(timeMs, 0)} UTC`;
}

function formatActivation({ startMs, endMs }: AirspaceActivation): string {
  const start = startMs === undefined ? '' : ` from ${formatUtcTime(startMs)}`;
  const end = endMs === undefined ? '' : ` until ${formatUtcTime(endMs)}`;
  return `Active${start}${end}`;
}

/** Returns the next published activations, or no line if the airspace is always active. */
export function formatActivations({ activations }: Airspace, nowMs: number): string[] {
  if (activations === undefined) {
    return [];
  }
  if (activations.length === 0) {
    return ['Activated by announcement. Treated as always active.'];
  }
  const lines = activations
    .filter(({ endMs = Infinity }) => endMs >= nowMs)
    .sort((first, second) => (first.startMs ?? 0) - (second.startMs ?? 0))
    .map(formatActivation);
  if (lines.length === 0) {
    return ['Its published times are over, and newer ones may exist. Treated as active.'];
  }
  const omittedCount = lines.length - MAX_LISTED_ACTIVATION_COUNT;
  return omittedCount > 0
    ? [
        ...lines.slice(0, MAX_LISTED_ACTIVATION_COUNT),
        `And ${formatCount(omittedCount, 'later period')}`,
      ]
    : lines;
}

export function formatDataCaveat(sources: readonly AirspaceSource[]): string {
  return sources.length > 0
    ? `Data: ${sources.map(formatAirspaceSource).join('; ')}. ${NOTAM_CAVEAT}`
    : NOTAM_CAVEAT;
}

/** Formats "2 hidden by filters", or returns undefined if the pilot's filters hide nothing. */
export function formatHiddenCount(hiddenCount: number): string | undefined {
  return hiddenCount > 0 ? `${hiddenCount} hidden by filters` : undefined;
}

/** Formats "France only". */
export function formatSourceNames(sources: readonly AirspaceSource[]): string {
  return `${[...new Set(sources.map(({ name }) => name))].join(', ')} only`;
}
