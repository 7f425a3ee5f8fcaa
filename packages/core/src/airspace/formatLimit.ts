import { ALTITUDE_UNITS, formatAltitude, formatNumber, type Units } from '../units';
import type { AirspaceLimit } from './airspace';

export const FEET_PER_FLIGHT_LEVEL = 100;
const REFERENCE_LABELS = { seaLevel: 'AMSL', ground: 'AGL', standard: 'STD' };

/**
 * Formats "GND", "FL095", "2,500 ft AMSL", "300 m AGL" or "Unlimited": in the pilot's units when
 * given, otherwise as published. A flight level is never converted, as it is not an altitude.
 */
export function formatAirspaceLimit(limit: AirspaceLimit, units?: Units): string {
  if (limit.reference === 'unlimited') {
    return 'Unlimited';
  }
  const { reference, value, unit } = limit;
  if (reference === 'ground' && value === 0) {
    return 'GND';
  }
  if (reference === 'standard' && unit === 'ft' && value % FEET_PER_FLIGHT_LEVEL === 0) {
    return `FL${String(value / FEET_PER_FLIGHT_LEVEL).padStart(3, '0')}`;
  }
  const height = units
    ? formatAltitude(value * ALTITUDE_UNITS[unit].size, units).text
    : `${formatNumber(value)} ${unit}`;
  return `${height} ${REFERENCE_LABELS[reference]}`;
}
