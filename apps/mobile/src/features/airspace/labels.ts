import type { AirspaceSource } from '@flight-logger/contract';
import {
  formatAirspaceLimit,
  getAirspaceCategory,
  type Airspace,
  type AirspaceCategory,
  type Units,
} from '@flight-logger/core';

import { formatDate } from '../../ui/dates';

export const NOTAM_CAVEAT = 'NOTAMs are not included.';

export const CATEGORY_LABELS: Record<AirspaceCategory, string> = {
  prohibited: 'Prohibited',
  restricted: 'Restricted',
  danger: 'Danger area',
  controlled: 'Controlled',
  radioOrTransponder: 'Radio or transponder zone',
  airSport: 'Gliding and air sport',
  classEToG: 'Class E to G',
  other: 'Other',
};

/** Formats "Controlled, class D, CTR" or "Restricted". */
export function formatAirspaceKind(airspace: Airspace): string {
  const { airspaceClass, type } = airspace;
  const category = getAirspaceCategory(airspace);
  if (category === 'classEToG') {
    return `Class ${airspaceClass}`;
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
