import { parseDecimalField, PASCALS_PER_HECTOPASCAL } from './fields';
import type { VarioSentence } from './varioSentence';

const TIME_FIELD_COUNT = 7;
const PRESSURE_FIELD_INDEX = 16;
const CENTISECOND_MS = 10;

function decodeTimeMs(fields: readonly string[]): number | undefined {
  const [year, month, day, hour, minute, second, centisecond] = fields.map(
    (field) => parseDecimalField(field) ?? NaN,
  );
  const timeMs = Date.UTC(year, month - 1, day, hour, minute, second, centisecond * CENTISECOND_MS);
  return Number.isNaN(timeMs) ? undefined : timeMs;
}

export function decodeXctrc(fields: readonly string[]): VarioSentence {
  const [lat, lon, gpsAltitude, groundSpeed, course, vario] = fields.slice(TIME_FIELD_COUNT);
  const [pressure, battery] = fields.slice(PRESSURE_FIELD_INDEX);
  return {
    timeMs: decodeTimeMs(fields.slice(0, TIME_FIELD_COUNT)),
    lat: parseDecimalField(lat),
    lon: parseDecimalField(lon),
    gpsAltM: parseDecimalField(gpsAltitude),
    groundSpeedMps: parseDecimalField(groundSpeed),
    headingDeg: parseDecimalField(course),
    varioMps: parseDecimalField(vario),
    pressurePa: parseDecimalField(pressure, PASCALS_PER_HECTOPASCAL),
    batteryPercent: parseDecimalField(battery),
  };
}
