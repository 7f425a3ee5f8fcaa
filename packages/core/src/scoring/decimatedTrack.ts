import type { LatLon } from '../geo';
import { measureDeviation } from './deviation';
import { createPositions, getChordM, getFix, setPosition, type Fix } from './positions';

const MAX_POINT_COUNT = 200;
// Keeps a few points on straight glides too, since a triangle can close anywhere along one.
const SIGNIFICANCE_PER_SPAN = 0.05;

/** A track of bounded size, which makes room by dropping the point that changes its shape least. */
export class DecimatedTrack {
  readonly points: LatLon[] = [];
  private readonly positions = createPositions(MAX_POINT_COUNT);
  // Infinite for the first and the last point, which are never dropped.
  private readonly significancesM: number[] = [];

  /** Appends point and returns its position. */
  addPoint(point: LatLon): Fix {
    if (this.points.length === MAX_POINT_COUNT) {
      this.removePoint(this.significancesM.indexOf(Math.min(...this.significancesM)));
    }
    const index = this.points.length;
    this.points.push({ lat: point.lat, lon: point.lon });
    this.significancesM.push(Infinity);
    setPosition(this.positions, index, point);
    this.updateSignificance(index - 1);
    return getFix(this.positions, index);
  }

  private removePoint(index: number): void {
    this.points.splice(index, 1);
    this.significancesM.splice(index, 1);
    this.positions.copyWithin(3 * index, 3 * (index + 1));
    this.updateSignificance(index - 1);
    this.updateSignificance(index);
  }

  private updateSignificance(index: number): void {
    if (index <= 0 || index >= this.points.length - 1) {
      return;
    }
    const { positions } = this;
    const { orderedDeviationM } = measureDeviation(positions, index - 1, index + 1);
    const spanM = getChordM(getFix(positions, index - 1), getFix(positions, index + 1));
    this.significancesM[index] = orderedDeviationM + SIGNIFICANCE_PER_SPAN * spanM;
  }
}
