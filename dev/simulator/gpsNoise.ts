import { MEAN_EARTH_RADIUS_M, RADIANS_PER_DEGREE, type TrackPoint } from '@flight-logger/core';

import type { TruePosition } from './aircraft';
import type { Random } from './random';

const HORIZONTAL_ERROR_M = 1.5;
const VERTICAL_ERROR_M = 2.5;
// A receiver's error wanders over minutes, so consecutive fixes share most of it.
const ERROR_CORRELATION = 0.99;
const BARO_NOISE_M = 0.2;
// Pressure altitude differs from true altitude by the day's weather.
const MAX_BARO_OFFSET_M = 80;

/** Creates a first-order Gauss-Markov process; each call advances it by one second. */
function createErrorProcess(random: Random, standardDeviation: number): () => number {
  const stepDeviation = standardDeviation * Math.sqrt(1 - ERROR_CORRELATION ** 2);
  let error = random.getGaussian(standardDeviation);
  return () => {
    error = error * ERROR_CORRELATION + random.getGaussian(stepDeviation);
    return error;
  };
}

/** Returns the fixes that a recorder would log at the true positions. */
export function addGpsNoise(positions: TruePosition[], random: Random): TrackPoint[] {
  const horizontalErrorDeg = HORIZONTAL_ERROR_M / (MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE);
  const getLatErrorDeg = createErrorProcess(random, horizontalErrorDeg);
  const getLonErrorDeg = createErrorProcess(random, horizontalErrorDeg);
  const getAltitudeErrorM = createErrorProcess(random, VERTICAL_ERROR_M);
  const baroOffsetM = random.getUniform(-MAX_BARO_OFFSET_M, MAX_BARO_OFFSET_M);

  return positions.map(({ timeMs, lat, lon, altM }) => ({
    timeMs,
    lat: lat + getLatErrorDeg(),
    lon: lon + getLonErrorDeg(),
    gpsAltM: Math.round(altM + getAltitudeErrorM()),
    baroAltM: Math.round(altM + baroOffsetM + random.getGaussian(BARO_NOISE_M)),
  }));
}
