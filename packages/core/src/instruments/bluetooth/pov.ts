import { parseDecimalField, PASCALS_PER_HECTOPASCAL } from './fields';
import type { VarioSentence } from './varioSentence';

/** Decodes OpenVario's pairs of a type letter and a value. */
export function decodePov(fields: readonly string[]): VarioSentence {
  const valueByType = new Map<string, string>();
  for (let index = 0; index + 1 < fields.length; index += 2) {
    valueByType.set(fields[index], fields[index + 1]);
  }
  return {
    pressurePa: parseDecimalField(valueByType.get('P'), PASCALS_PER_HECTOPASCAL),
    varioMps: parseDecimalField(valueByType.get('E')),
    temperatureC: parseDecimalField(valueByType.get('T')),
    trueAirspeedKmh: parseDecimalField(valueByType.get('S')),
    batteryVolts: parseDecimalField(valueByType.get('V')),
  };
}
