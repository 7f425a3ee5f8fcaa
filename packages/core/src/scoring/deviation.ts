import type { Positions } from './positions';

interface Deviation {
  deviationM: number;
  farthestIndex: number;
}

/**
 * Returns how far every stride-th fix between startIndex and endIndex deviates from the axis, the
 * segment that joins those two fixes. Each fix is matched to the nearest point of the axis that
 * is not behind the previous match, so flying backwards counts as deviation too.
 */
export function measureDeviation(
  positions: Positions,
  startIndex: number,
  endIndex: number,
  stride = 1,
): Deviation {
  const startX = positions[3 * startIndex];
  const startY = positions[3 * startIndex + 1];
  const startZ = positions[3 * startIndex + 2];
  const axisX = positions[3 * endIndex] - startX;
  const axisY = positions[3 * endIndex + 1] - startY;
  const axisZ = positions[3 * endIndex + 2] - startZ;
  const axisSquared = axisX * axisX + axisY * axisY + axisZ * axisZ;
  const inverseAxisSquared = axisSquared > 0 ? 1 / axisSquared : 0;

  let axisFraction = 0;
  let maxSquared = 0;
  let farthestIndex = (startIndex + endIndex) >> 1;
  for (let index = startIndex + stride; index < endIndex; index += stride) {
    const x = positions[3 * index] - startX;
    const y = positions[3 * index + 1] - startY;
    const z = positions[3 * index + 2] - startZ;
    const nearestFraction = (x * axisX + y * axisY + z * axisZ) * inverseAxisSquared;
    if (nearestFraction > axisFraction) {
      axisFraction = nearestFraction < 1 ? nearestFraction : 1;
    }
    const offsetX = x - axisFraction * axisX;
    const offsetY = y - axisFraction * axisY;
    const offsetZ = z - axisFraction * axisZ;
    const squared = offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ;
    if (squared > maxSquared) {
      maxSquared = squared;
      farthestIndex = index;
    }
  }
  return { deviationM: Math.sqrt(maxSquared), farthestIndex };
}
