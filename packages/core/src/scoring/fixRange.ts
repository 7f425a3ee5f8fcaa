import { measureDeviation, type Deviation } from './deviation';
import { getChordM, getFix, type Fix, type Positions } from './positions';

/**
 * A node of a binary tree over the track: the fixes from start to end, inclusive. They lie within
 * deviationM of the axis, which is the segment from start to end, and within radiusM of its centre.
 */
export class FixRange {
  readonly deviationM: number;
  readonly orderedDeviationM: number;
  readonly radiusM: number;

  constructor(
    readonly positions: Positions,
    readonly start: Fix,
    readonly end: Fix,
    deviation: Deviation,
    private children?: [FixRange, FixRange],
  ) {
    this.deviationM = deviation.deviationM;
    this.orderedDeviationM = deviation.orderedDeviationM;
    this.radiusM = getChordM(start, end) / 2 + deviation.deviationM;
  }

  static scanFixes(positions: Positions, start: Fix, end: Fix): FixRange {
    return new FixRange(positions, start, end, measureDeviation(positions, start.index, end.index));
  }

  /**
   * Splits at the middle fix, which both children contain. A range of two fixes splits into
   * single fixes. Requires radiusM > 0.
   */
  getChildren(): [FixRange, FixRange] {
    if (!this.children) {
      const { positions, start, end } = this;
      const middleIndex = (start.index + end.index) >> 1;
      const joint = middleIndex > start.index ? getFix(positions, middleIndex) : undefined;
      this.children = [
        FixRange.scanFixes(positions, start, joint ?? start),
        FixRange.scanFixes(positions, joint ?? end, end),
      ];
    }
    return this.children;
  }

  /**
   * Returns a lower bound of the chord to any fix of other: the separation of the two ranges along
   * the line between their centres.
   */
  getGapM(other: FixRange): number {
    const { start, end } = this;
    const { start: otherStart, end: otherEnd } = other;
    const x = (otherStart.x + otherEnd.x - start.x - end.x) / 2;
    const y = (otherStart.y + otherEnd.y - start.y - end.y) / 2;
    const z = (otherStart.z + otherEnd.z - start.z - end.z) / 2;
    const centresM = Math.sqrt(x * x + y * y + z * z);
    const deviationsM = this.deviationM + other.deviationM;
    if (centresM <= deviationsM) {
      return 0;
    }
    const axisProducts =
      Math.abs(x * (end.x - start.x) + y * (end.y - start.y) + z * (end.z - start.z)) +
      Math.abs(
        x * (otherEnd.x - otherStart.x) +
          y * (otherEnd.y - otherStart.y) +
          z * (otherEnd.z - otherStart.z),
      );
    return Math.max(0, centresM - axisProducts / (2 * centresM) - deviationsM);
  }
}
