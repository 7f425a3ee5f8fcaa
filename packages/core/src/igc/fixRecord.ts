import type { LatLon } from '../geo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { FieldRange, FixExtensions } from './extensionRecord';

export interface FixRecord extends LatLon {
  timeOfDayMs: number;
  gpsAltM: number;
  baroAltM?: number;
  /** False for validity V: a 2D fix, or the last known position repeated. */
  is3dFix: boolean;
}

// B, HHMMSS, DDMMmmm N or S, DDDMMmmm E or W, validity, pressure altitude, GPS altitude.
const FIX_RECORD =
  /^B([01]\d|2[0-3])([0-5]\d)([0-5]\d|60)(\d{7})([NS])(\d{8})([EW])([AV])([-\d]\d{4})([-\d]\d{4})/;
const DEGREE_PLACE_VALUE = 100_000;
export const MILLIMINUTES_PER_DEGREE = 60_000;

/** Returns the fraction that a field's digits stand for, or 0 if they are absent or damaged. */
function parseFraction(record: string, field: FieldRange | undefined): number {
  if (!field) {
    return 0;
  }
  const fraction = Number(`.${record.slice(field.startIndex, field.endIndex)}`);
  return fraction < 1 ? fraction : 0;
}

/** Converts DDMMmmm or DDDMMmmm to degrees. Returns undefined if the value is out of range. */
function parseAngleDeg(digits: string, fraction: number, maxDeg: number): number | undefined {
  const value = Number(digits);
  const milliminutes = value % DEGREE_PLACE_VALUE;
  const wholeDegrees = (value - milliminutes) / DEGREE_PLACE_VALUE;
  const angleDeg = wholeDegrees + (milliminutes + fraction) / MILLIMINUTES_PER_DEGREE;
  // Several recorders round 59.9996 minutes up to 60.000 without carrying into the degrees.
  return milliminutes <= MILLIMINUTES_PER_DEGREE && angleDeg <= maxDeg ? angleDeg : undefined;
}

/** Parses a B record. Returns undefined if it is malformed. */
export function parseFixRecord(record: string, extensions: FixExtensions): FixRecord | undefined {
  // Groups are read by index: destructuring runs an iterator, which is slow without a JIT compiler.
  const match = FIX_RECORD.exec(record);
  if (!match) {
    return undefined;
  }
  const latDeg = parseAngleDeg(match[4], parseFraction(record, extensions.latDigits), 90);
  const lonDeg = parseAngleDeg(match[6], parseFraction(record, extensions.lonDigits), 180);
  if (latDeg === undefined || lonDeg === undefined) {
    return undefined;
  }
  return {
    timeOfDayMs:
      Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS + Number(match[3]) * SECOND_MS,
    lat: match[5] === 'S' ? -latDeg : latDeg,
    lon: match[7] === 'W' ? -lonDeg : lonDeg,
    is3dFix: match[8] === 'A',
    // A recorder with no pressure reading writes 00000.
    baroAltM: Number(match[9]) || undefined,
    gpsAltM: Number(match[10]),
  };
}
