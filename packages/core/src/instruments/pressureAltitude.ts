// The troposphere of the ICAO standard atmosphere.
const SEA_LEVEL_PRESSURE_PA = 101_325;
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const LAPSE_RATE_K_PER_M = 0.0065;
const PRESSURE_EXPONENT = 0.190263;

/** Returns the altitude above the 1013.25 hPa level, as used by IGC files and flight levels. */
export function getPressureAltitudeM(pressurePa: number): number {
  const temperatureRatio = (pressurePa / SEA_LEVEL_PRESSURE_PA) ** PRESSURE_EXPONENT;
  return (SEA_LEVEL_TEMPERATURE_K / LAPSE_RATE_K_PER_M) * (1 - temperatureRatio);
}

/** The inverse of getPressureAltitudeM. */
export function getStandardPressurePa(pressureAltitudeM: number): number {
  const temperatureRatio = 1 - (LAPSE_RATE_K_PER_M * pressureAltitudeM) / SEA_LEVEL_TEMPERATURE_K;
  return SEA_LEVEL_PRESSURE_PA * temperatureRatio ** (1 / PRESSURE_EXPONENT);
}
