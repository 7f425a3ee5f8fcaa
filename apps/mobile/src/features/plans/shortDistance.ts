import { formatAltitude, type FormattedQuantity, type Units } from '@flight-logger/core';

/** Many pilots use feet for altitude and kilometres for distance; their task boards are in metres. */
export function getShortDistanceUnit(units: Units): Units['altitude'] {
  return units.distance === 'km' ? 'm' : units.altitude;
}

/** Formats a horizontal distance, such as a radius, in whole metres or feet. */
export function formatShortDistance(distanceM: number, units: Units): FormattedQuantity {
  return formatAltitude(distanceM, { ...units, altitude: getShortDistanceUnit(units) });
}
