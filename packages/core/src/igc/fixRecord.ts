import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { TrackPoint } from '../track';
import type { FixExtensions, FractionField } from './extensionRecord';

// This file runs once per fix on a phone, which has no JIT compiler. There, \d{7} matches 2.5 times
// slower than seven \d, and Number(text) costs a function call that +text does not.
const TIME = /((?:[01]\d|2[0-3])[0-5]\d(?:[0-5]\d|60))/.source;
const LATITUDE = /(\d\d\d\d\d\d\d)([NS])/.source;
const LONGITUDE = /(\d\d\d\d\d\d\d\d)([EW])/.source;
const ALTITUDE = /([-\d]\d\d\d\d)/.source;

/** A B record: time, latitude, longitude, validity, pressure and GPS altitude, extensions. */
export const FIX_RECORD = new RegExp(
  `B${TIME}${LATITUDE}${LONGITUDE}([AV])${ALTITUDE}${ALTITUDE}.*`,
);

/** The group that is A for a 3D fix, and V for a 2D fix or a repeat of the last known position. */
export const VALIDITY_GROUP_INDEX = 6;
export const MILLIMINUTES_PER_DEGREE = 60_000;

/** Converts HHMMSS to milliseconds. */
function parseTimeOfDayMs(digits: string): number {
  const hhmmss = +digits;
  const mmss = hhmmss % 10_000;
  const seconds = mmss % 100;
  const minutes = (mmss - seconds) / 100;
  const hours = (hhmmss - mmss) / 10_000;
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

/** Returns the fraction that a field's digits stand for, or 0 if they are absent or damaged. */
function parseFraction(record: string, field: FractionField): number {
  const fraction = +record.slice(field.startIndex, field.endIndex) / field.denominator;
  return fraction > 0 && fraction < 1 ? fraction : 0;
}

/** Converts DDMMmmm or DDDMMmmm to degrees. Returns undefined if the value is out of range. */
function parseAngleDeg(digits: string, fraction: number, maxDeg: number): number | undefined {
  const value = +digits;
  const milliminutes = value % 100_000;
  const wholeDegrees = (value - milliminutes) / 100_000;
  const angleDeg = wholeDegrees + (milliminutes + fraction) / MILLIMINUTES_PER_DEGREE;
  // Several recorders round 59.9996 minutes up to 60.000 without carrying into the degrees.
  return milliminutes <= MILLIMINUTES_PER_DEGREE && angleDeg <= maxDeg ? angleDeg : undefined;
}

/**
 * Converts a match of FIX_RECORD to a point on the UTC day that starts at dateMs. Returns
 * undefined if the position is out of range.
 */
export function parseFixRecord(
  match: RegExpExecArray,
  dateMs: number,
  { latDigits, lonDigits }: FixExtensions,
): TrackPoint | undefined {
  const latDeg = parseAngleDeg(match[2], latDigits ? parseFraction(match[0], latDigits) : 0, 90);
  const lonDeg = parseAngleDeg(match[4], lonDigits ? parseFraction(match[0], lonDigits) : 0, 180);
  if (latDeg === undefined || lonDeg === undefined) {
    return undefined;
  }
  return {
    timeMs: dateMs + parseTimeOfDayMs(match[1]),
    lat: match[3] === 'S' ? -latDeg : latDeg,
    lon: match[5] === 'W' ? -lonDeg : lonDeg,
    // A recorder with no pressure reading writes 00000.
    baroAltM: +match[7] || undefined,
    gpsAltM: +match[8],
  };
}
