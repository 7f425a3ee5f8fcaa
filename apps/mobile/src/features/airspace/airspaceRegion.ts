import type { AirspaceDataset, AirspaceSource } from '@flight-logger/contract';
import {
  AirspaceIndex,
  getCellBounds,
  getEnclosingBounds,
  hasBoundsOverlap,
  type Airspace,
  type LatLon,
  type SiteCell,
} from '@flight-logger/core';

interface RegionCell {
  cell: SiteCell;
  datasets: AirspaceDataset[];
}

/** An immutable view of the airspace in some cells, with where it came from and where it is missing. */
export class AirspaceRegion {
  readonly airspaces: Airspace[] = [];
  readonly sources: AirspaceSource[] = [];
  readonly index: AirspaceIndex;
  /** The cells for which no source has any airspace, whether or not they were downloaded. */
  readonly emptyCells: SiteCell[];
  private readonly sourceByAirspaceId = new Map<string, AirspaceSource>();

  constructor(cells: readonly RegionCell[]) {
    cells.flatMap(({ datasets }) => datasets).forEach((dataset) => this.addDataset(dataset));
    this.index = new AirspaceIndex(this.airspaces);
    this.emptyCells = cells.filter(({ datasets }) => datasets.length === 0).map(({ cell }) => cell);
  }

  getSource(airspace: Airspace): AirspaceSource | undefined {
    return this.sourceByAirspaceId.get(airspace.id);
  }

  hasEmptyCellWithin(position: LatLon, distanceM: number): boolean {
    const bounds = getEnclosingBounds([position], distanceM);
    return this.emptyCells.some((cell) => hasBoundsOverlap(getCellBounds(cell), bounds));
  }

  private addDataset({ airspaces, ...source }: AirspaceDataset): void {
    if (!this.sources.some(({ name, date }) => name === source.name && date === source.date)) {
      this.sources.push(source);
    }
    for (const airspace of airspaces) {
      if (!this.sourceByAirspaceId.has(airspace.id)) {
        this.sourceByAirspaceId.set(airspace.id, source);
        this.airspaces.push(airspace);
      }
    }
  }
}
