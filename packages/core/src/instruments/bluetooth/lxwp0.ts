import { parseDecimalField } from './fields';
import type { VarioSentence } from './varioSentence';

// The heading follows six vario fields, of which free-flight varios fill only the first.
const HEADING_FIELD_INDEX = 9;

export function decodeLxwp0(fields: readonly string[]): VarioSentence {
  const [, airspeed, altitude, vario] = fields;
  return {
    trueAirspeedKmh: parseDecimalField(airspeed),
    pressureAltitudeM: parseDecimalField(altitude),
    varioMps: parseDecimalField(vario),
    headingDeg: parseDecimalField(fields[HEADING_FIELD_INDEX]),
  };
}
