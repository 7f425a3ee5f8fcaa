import { normalizeBearingDeg } from '../geo';
import { formatNumber, formatSignedNumber } from './numbers';
import { ALTITUDE_UNITS, DISTANCE_UNITS, SPEED_UNITS, VARIO_UNITS, type Units } from './units';

/** Instruments draw value and unit at different sizes; sentences use text. */
export interface FormattedQuantity {
  value: string;
  unit: string;
  text: string;
}

// From this value on, a distance rounds to three digits and needs no decimal.
const WHOLE_DISTANCE_THRESHOLD = 99.95;
const FEET_PER_MINUTE_RESOLUTION = 10;

export function createQuantity(value: string, unit: string): FormattedQuantity {
  return { value, unit, text: unit ? `${value} ${unit}` : value };
}

export function formatDistance(distanceM: number, units: Units): FormattedQuantity {
  const { symbol, size } = DISTANCE_UNITS[units.distance];
  const distance = distanceM / size;
  const fractionDigitCount = distance < WHOLE_DISTANCE_THRESHOLD ? 1 : 0;
  return createQuantity(formatNumber(distance, fractionDigitCount), symbol);
}

export function formatAltitude(altitudeM: number, units: Units): FormattedQuantity {
  const { symbol, size } = ALTITUDE_UNITS[units.altitude];
  return createQuantity(formatNumber(altitudeM / size), symbol);
}

/** Many pilots use feet for altitude and kilometres for distance; their task boards are in metres. */
export function getShortDistanceUnit(units: Units): Units['altitude'] {
  return units.distance === 'km' ? 'm' : units.altitude;
}

/** Formats a horizontal distance, such as a radius, in whole metres or feet. */
export function formatShortDistance(distanceM: number, units: Units): FormattedQuantity {
  return formatAltitude(distanceM, { ...units, altitude: getShortDistanceUnit(units) });
}

export function formatSpeed(speedKmh: number, units: Units): FormattedQuantity {
  const { symbol, size } = SPEED_UNITS[units.speed];
  return createQuantity(formatNumber(speedKmh / size), symbol);
}

export function formatVario(climbMps: number, units: Units): FormattedQuantity {
  const { symbol, size } = VARIO_UNITS[units.vario];
  const climb = climbMps / size;
  if (units.vario === 'fpm') {
    const stepCount = Math.round(climb / FEET_PER_MINUTE_RESOLUTION);
    return createQuantity(formatSignedNumber(stepCount * FEET_PER_MINUTE_RESOLUTION), symbol);
  }
  return createQuantity(formatSignedNumber(climb, 1), symbol);
}

export function formatHeading(headingDeg: number): FormattedQuantity {
  const wholeDeg = normalizeBearingDeg(Math.round(headingDeg));
  return createQuantity(`${String(wholeDeg).padStart(3, '0')}°`, '');
}
