import { HOUR_MS, METRES_PER_FOOT, MINUTE_MS, SECOND_MS, SPEED_UNITS } from '@flight-logger/core';

import { parsePosition, type TrackerPosition } from '../message';

/** An aircraft's position report on the Open Glider Network. */
export interface AprsBeacon {
  /** Six hexadecimal digits, unique within addressType. */
  address: string;
  addressType: number;
  isStealth: boolean;
  isNoTrack: boolean;
  /** Since midnight UTC. */
  timeOfDayMs: number;
  dayOfMonth: number | null;
  position: TrackerPosition | null;
  fanetGroundState: number | null;
}

const POSITION_PATTERN = new RegExp(
  [
    String.raw`^[^#:]+:[/@](?<time>\d{6})(?<timeFormat>[hz])`,
    String.raw`(?<latDegrees>\d\d)(?<latMinutes>[0-5]\d\.\d\d)(?<latHemisphere>[NS]).`,
    String.raw`(?<lonDegrees>\d{3})(?<lonMinutes>[0-5]\d\.\d\d)(?<lonHemisphere>[EW]).`,
    String.raw`(?:\d{3}/(?<knots>\d{3}))?(?:/A=(?<feet>[-\d]\d{5}))?(?<comment>.*)`,
  ].join(''),
);
const ID_PATTERN = / id([\dA-F]{2}|[\dA-F]{4})([\dA-F]{6})\b/;
const EXTRA_DECIMALS_PATTERN = / !W(\d)(\d)!/;
const GROUND_STATE_PATTERN = / FNT7([\dA-F])\b/;

/** flagDigits is one byte, or two from Naviter, whose address type has six bits. */
function decodeFlags(
  flagDigits: string,
): Pick<AprsBeacon, 'addressType' | 'isStealth' | 'isNoTrack'> {
  const firstByte = parseInt(flagDigits.slice(0, 2), 16);
  return {
    isStealth: (firstByte & 0x80) !== 0,
    isNoTrack: (firstByte & 0x40) !== 0,
    addressType:
      flagDigits.length === 2 ? firstByte & 0x03 : (parseInt(flagDigits, 16) >> 4) & 0x3f,
  };
}

/** digits is HHMMSS in format h, and DDHHMM in format z. */
function decodeTime(
  digits: string,
  format: string,
): Pick<AprsBeacon, 'timeOfDayMs' | 'dayOfMonth'> {
  const pairs = [0, 2, 4].map((index) => Number(digits.slice(index, index + 2)));
  const [hours, minutes, seconds = 0] = format === 'h' ? pairs : pairs.slice(1);
  return {
    timeOfDayMs: hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS,
    dayOfMonth: format === 'h' ? null : pairs[0],
  };
}

function decodeAngleDeg(degrees: string, minutes: string, hemisphere: string): number {
  const angleDeg = Number(degrees) + Number(minutes) / 60;
  return 'SW'.includes(hemisphere) ? -angleDeg : angleDeg;
}

/** Returns undefined for any other line, such as a comment, a status, a receiver or weather. */
export function decodeAprsLine(line: string): AprsBeacon | undefined {
  const fields = POSITION_PATTERN.exec(line)?.groups;
  const idMatch = fields && ID_PATTERN.exec(fields.comment);
  if (!fields || !idMatch) {
    return undefined;
  }
  const [, flagDigits, address] = idMatch;
  const [, latDecimal = '', lonDecimal = ''] = EXTRA_DECIMALS_PATTERN.exec(fields.comment) ?? [];
  const groundStateDigit = GROUND_STATE_PATTERN.exec(fields.comment)?.[1];
  return {
    address,
    ...decodeFlags(flagDigits),
    ...decodeTime(fields.time, fields.timeFormat),
    position: parsePosition({
      lat: decodeAngleDeg(fields.latDegrees, fields.latMinutes + latDecimal, fields.latHemisphere),
      lon: decodeAngleDeg(fields.lonDegrees, fields.lonMinutes + lonDecimal, fields.lonHemisphere),
      altM: fields.feet ? Number(fields.feet) * METRES_PER_FOOT : null,
      speedKmh: fields.knots ? Number(fields.knots) * SPEED_UNITS.kt.size : null,
    }),
    fanetGroundState: groundStateDigit ? parseInt(groundStateDigit, 16) : null,
  };
}
