import type { Positions } from './positions';

/** How far the fixes of a range are from its axis, the segment that joins its end fixes. */
export interface Deviation {
  /** The greatest distance of a fix from the nearest point of the axis. */
  deviationM: number;
  /** The same, but no fix is matched to a point behind an earlier match, so turning back counts. */
  orderedDeviationM: number;
}

/** Measures every stride-th fix between startIndex and endIndex. */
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
  const axisM = Math.sqrt(axisX * axisX + axisY * axisY + axisZ * axisZ);
  const inverseAxis = axisM > 0 ? 1 / axisM : 0;

  let orderedM = 0;
  let maxSquared = 0;
  let maxOrderedSquared = 0;
  for (let index = startIndex + stride; index < endIndex; index += stride) {
    const x = positions[3 * index] - startX;
    const y = positions[3 * index + 1] - startY;
    const z = positions[3 * index + 2] - startZ;
    const alongM = (x * axisX + y * axisY + z * axisZ) * inverseAxis;
    const acrossSquared = x * x + y * y + z * z - alongM * alongM;

    // Comparisons, because each call of Math.min or Math.max is costly without a JIT compiler.
    let nearestM = alongM > 0 ? alongM : 0;
    nearestM = nearestM < axisM ? nearestM : axisM;
    orderedM = nearestM > orderedM ? nearestM : orderedM;
    const squared = acrossSquared + (alongM - nearestM) * (alongM - nearestM);
    const orderedSquared = acrossSquared + (alongM - orderedM) * (alongM - orderedM);
    maxSquared = squared > maxSquared ? squared : maxSquared;
    maxOrderedSquared = orderedSquared > maxOrderedSquared ? orderedSquared : maxOrderedSquared;
  }
  return { deviationM: Math.sqrt(maxSquared), orderedDeviationM: Math.sqrt(maxOrderedSquared) };
}
