import { measureDeviation } from './deviation';
import { getChordM, type Positions } from './positions';

/**
 * A node of a binary tree over the track: the fixes startIndex to endIndex, inclusive. They lie
 * within deviationM of the segment between the two end fixes, and within radiusM of its centre.
 */
export class FixRange {
  readonly radiusM: number;
  private readonly centreX: number;
  private readonly centreY: number;
  private readonly centreZ: number;
  private readonly halfAxisX: number;
  private readonly halfAxisY: number;
  private readonly halfAxisZ: number;

  constructor(
    readonly positions: Positions,
    readonly startIndex: number,
    readonly endIndex: number,
    readonly deviationM: number,
    private readonly splitIndex: number,
    private children?: [FixRange, FixRange],
  ) {
    this.radiusM = getChordM(positions, startIndex, endIndex) / 2 + deviationM;
    this.centreX = (positions[3 * startIndex] + positions[3 * endIndex]) / 2;
    this.centreY = (positions[3 * startIndex + 1] + positions[3 * endIndex + 1]) / 2;
    this.centreZ = (positions[3 * startIndex + 2] + positions[3 * endIndex + 2]) / 2;
    this.halfAxisX = positions[3 * endIndex] - this.centreX;
    this.halfAxisY = positions[3 * endIndex + 1] - this.centreY;
    this.halfAxisZ = positions[3 * endIndex + 2] - this.centreZ;
  }

  static scanFixes(positions: Positions, startIndex: number, endIndex: number): FixRange {
    const { deviationM, farthestIndex } = measureDeviation(positions, startIndex, endIndex);
    return new FixRange(positions, startIndex, endIndex, deviationM, farthestIndex);
  }

  /**
   * Splits at the fix that deviates most, which both children contain. A range of two fixes splits
   * into single fixes. Requires radiusM > 0.
   */
  getChildren(): [FixRange, FixRange] {
    if (!this.children) {
      const { positions, startIndex, endIndex, splitIndex } = this;
      const isPair = endIndex - startIndex === 1;
      this.children = [
        FixRange.scanFixes(positions, startIndex, isPair ? startIndex : splitIndex),
        FixRange.scanFixes(positions, isPair ? endIndex : splitIndex, endIndex),
      ];
    }
    return this.children;
  }

  /**
   * Returns a lower bound of the chord to any fix of other: the ranges' separation along the line
   * between their centres, which is negative if they overlap on it.
   */
  getGapM(other: FixRange): number {
    const x = other.centreX - this.centreX;
    const y = other.centreY - this.centreY;
    const z = other.centreZ - this.centreZ;
    const centresM = Math.sqrt(x * x + y * y + z * z);
    const axisProducts =
      Math.abs(x * this.halfAxisX + y * this.halfAxisY + z * this.halfAxisZ) +
      Math.abs(x * other.halfAxisX + y * other.halfAxisY + z * other.halfAxisZ);
    const axesM = centresM > 0 ? centresM - axisProducts / centresM : 0;
    return axesM - this.deviationM - other.deviationM;
  }
}
