import { SECOND_MS } from '../time';
import type { TrackPoint } from './trackPoint';

// A 10 s window, as on the flight computer's averaged vario.
export const SMOOTHING_RADIUS_MS = 5 * SECOND_MS;
// One bad fix spoils two steps, so the median of nine steps survives two bad fixes.
const MEDIAN_RADIUS_STEP_COUNT = 4;

function getLocalMedian(values: Float64Array, index: number): number {
  const startIndex = Math.max(0, index - MEDIAN_RADIUS_STEP_COUNT);
  const sortedValues = values.slice(startIndex, index + MEDIAN_RADIUS_STEP_COUNT + 1).sort();
  return sortedValues[Math.floor(sortedValues.length / 2)];
}

/** Replaces each rate that differs from the previous one by over maxChange with the local median. */
export function removeSpikes(stepRates: Float64Array, maxChange: number): Float64Array {
  const cleanRates = stepRates.slice();
  let previousRate = getLocalMedian(stepRates, 0);
  for (let index = 0; index < stepRates.length; index++) {
    if (Math.abs(stepRates[index] - previousRate) > maxChange) {
      cleanRates[index] = getLocalMedian(stepRates, index);
    }
    previousRate = cleanRates[index];
  }
  return cleanRates;
}

/**
 * Returns for each point the time-weighted mean rate over the steps that reach at least
 * SMOOTHING_RADIUS_MS to each side. stepRates[i] is the rate from points[i] to points[i + 1].
 */
export function averageStepRates(points: TrackPoint[], stepRates: Float64Array): number[] {
  const integrals = new Float64Array(points.length);
  const lastIndex = points.length - 1;
  for (let index = 0; index < lastIndex; index++) {
    const durationMs = points[index + 1].timeMs - points[index].timeMs;
    integrals[index + 1] = integrals[index] + stepRates[index] * durationMs;
  }

  let startIndex = 0;
  let endIndex = 0;
  return points.map(({ timeMs }, index) => {
    while (startIndex < index && points[startIndex + 1].timeMs <= timeMs - SMOOTHING_RADIUS_MS) {
      startIndex++;
    }
    while (endIndex < lastIndex && points[endIndex].timeMs < timeMs + SMOOTHING_RADIUS_MS) {
      endIndex++;
    }
    const durationMs = points[endIndex].timeMs - points[startIndex].timeMs;
    return durationMs > 0 ? (integrals[endIndex] - integrals[startIndex]) / durationMs : 0;
  });
}
