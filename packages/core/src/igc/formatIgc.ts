import { clampNumber } from '../math';
import { DAY_MS, formatInstant } from '../time';
import type { TrackPoint } from '../track';
import { parseExtensionRecord } from './extensionRecord';
import { FIX_RECORD, MILLIMINUTES_PER_DEGREE, parseFixRecord } from './fixRecord';

const LINE_BREAK = '\r\n';
const EXTENSION_RECORD = 'I023636LAD3737LOD';
const EXTENSIONS = parseExtensionRecord(EXTENSION_RECORD) ?? {};
// One LAD and one LOD digit refine the position from 1.9 m to 0.19 m.
const ANGLE_UNITS_PER_DEGREE = MILLIMINUTES_PER_DEGREE * 10;
const MIN_ALTITUDE_M = -9999;
const MAX_ALTITUDE_M = 99_999;

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Formats the magnitude of an angle as degrees, then minutes with four decimals. */
function formatAngle(angleDeg: number, degreeDigitCount: number): string {
  const unitCount = Math.round(Math.abs(angleDeg) * ANGLE_UNITS_PER_DEGREE);
  const degrees = Math.floor(unitCount / ANGLE_UNITS_PER_DEGREE);
  return padNumber(degrees, degreeDigitCount) + padNumber(unitCount % ANGLE_UNITS_PER_DEGREE, 6);
}

function formatAltitudeField(altitudeM: number): string {
  const roundedM = Math.round(clampNumber(altitudeM, MIN_ALTITUDE_M, MAX_ALTITUDE_M));
  return roundedM < 0 ? `-${padNumber(-roundedM, 4)}` : padNumber(roundedM, 5);
}

/** Formats the records that precede the fixes. startMs must be the time of the first fix. */
export function formatIgcHeader({ startMs }: { startMs: number }): string {
  const [year, month, day] = formatInstant(startMs).slice(2, 10).split('-');
  const records = [
    // XXX is the manufacturer code of a recorder without IGC approval.
    'AXXXFLG',
    `HFDTEDATE:${day}${month}${year},01`,
    'HFFTYFRTYPE:Flight Logger',
    'HFDTMGPSDATUM:WGS84',
    'HFALGALTGPS:GEO',
    'HFALPALTPRESSURE:ISA',
    EXTENSION_RECORD,
  ];
  return records.join(LINE_BREAK) + LINE_BREAK;
}

/** Formats one B record with its line break. The time is truncated to the second. */
export function formatIgcFix({ timeMs, lat, lon, gpsAltM, baroAltM = 0 }: TrackPoint): string {
  const latDigits = formatAngle(lat, 2);
  const lonDigits = formatAngle(lon, 3);
  const fields = [
    formatInstant(timeMs).slice(11, 19).replace(/:/g, ''),
    latDigits.slice(0, -1) + (lat < 0 ? 'S' : 'N'),
    lonDigits.slice(0, -1) + (lon < 0 ? 'W' : 'E'),
    'A',
    formatAltitudeField(baroAltM),
    formatAltitudeField(gpsAltM),
    latDigits.slice(-1),
    lonDigits.slice(-1),
  ];
  return `B${fields.join('')}${LINE_BREAK}`;
}

/** Formats a whole unsigned file that names no pilot, glider or device. */
export function formatIgc(points: TrackPoint[]): string {
  if (points.length === 0) {
    throw new RangeError('Expected at least one point');
  }
  return formatIgcHeader({ startMs: points[0].timeMs }) + points.map(formatIgcFix).join('');
}

/**
 * Returns the point that parseIgc reads back from formatIgcFix(point). Live analysis of these
 * points gives exactly the results of importing the file.
 */
export function roundToIgcPrecision(point: TrackPoint): TrackPoint {
  const dateMs = Math.floor(point.timeMs / DAY_MS) * DAY_MS;
  const match = FIX_RECORD.exec(formatIgcFix(point));
  const roundedPoint = match && parseFixRecord(match, dateMs, EXTENSIONS);
  if (!roundedPoint) {
    throw new RangeError('Expected a point with lat and lon in range and finite altitudes');
  }
  return roundedPoint;
}
