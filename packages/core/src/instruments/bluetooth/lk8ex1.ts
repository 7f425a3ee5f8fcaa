import { parseDecimalField } from './fields';
import type { VarioSentence } from './varioSentence';

const UNAVAILABLE = {
  pressure: 999_999,
  altitude: 99_999,
  vario: 9999,
  temperature: 99,
  battery: 999,
};
// The battery field holds either volts or this offset plus a percentage.
const BATTERY_PERCENT_OFFSET = 1000;
const METRES_PER_CENTIMETRE = 0.01;

function parseOptionalField(
  field: string,
  unavailableValue: number,
  scale = 1,
): number | undefined {
  return Number(field) === unavailableValue ? undefined : parseDecimalField(field, scale);
}

function decodeBattery(field: string): VarioSentence {
  const value = parseOptionalField(field, UNAVAILABLE.battery);
  return value !== undefined && value >= BATTERY_PERCENT_OFFSET
    ? { batteryPercent: value - BATTERY_PERCENT_OFFSET }
    : { batteryVolts: value };
}

export function decodeLk8ex1(fields: readonly string[]): VarioSentence {
  const [pressure, altitude, vario, temperature, battery] = fields;
  return {
    pressurePa: parseOptionalField(pressure, UNAVAILABLE.pressure),
    pressureAltitudeM: parseOptionalField(altitude, UNAVAILABLE.altitude),
    varioMps: parseOptionalField(vario, UNAVAILABLE.vario, METRES_PER_CENTIMETRE),
    temperatureC: parseOptionalField(temperature, UNAVAILABLE.temperature),
    ...decodeBattery(battery),
  };
}
