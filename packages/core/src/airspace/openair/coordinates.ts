import type { LatLon } from '../../geo';
import { describeMismatch, type OpenAirRecord } from './blocks';
import { BlockError } from './errors';

// Degrees, degrees:minutes or degrees:minutes:seconds; only the last part may have decimals.
const DECIMALS = String.raw`(?:\.\d+(?!:))?`;
const ANGLE = String.raw`(\d{1,3}${DECIMALS})(?::(\d{1,2}${DECIMALS}))?(?::(\d{1,2}${DECIMALS}))?`;
const COORDINATE = new RegExp(`^${ANGLE} ?([NS])[ ,]*${ANGLE} ?([EW])$`);

/** Returns NaN for minutes or seconds over 60. Exactly 60 is an exporter's rounding, and valid. */
function parseAngleDeg(degreeText: string, minuteText = '0', secondText = '0'): number {
  const minutes = Number(minuteText);
  const seconds = Number(secondText);
  return minutes > 60 || seconds > 60 ? NaN : Number(degreeText) + minutes / 60 + seconds / 3600;
}

/** Parses text, which is all or part of the value of record. */
export function parseCoordinate(text: string, record: OpenAirRecord): LatLon {
  const match = COORDINATE.exec(text.trim().toUpperCase());
  if (match) {
    const lat = parseAngleDeg(match[1], match[2], match[3]);
    const lon = parseAngleDeg(match[5], match[6], match[7]);
    if (lat <= 90 && lon <= 180) {
      return { lat: match[4] === 'S' ? -lat : lat, lon: match[8] === 'W' ? -lon : lon };
    }
  }
  const message = describeMismatch(record, 'a coordinate such as 45:30:00 N 006:15:00 E');
  throw new BlockError('invalid_coordinate', record.lineNumber, message);
}
