import Flatbush from 'flatbush';
import pointInPolygon from 'point-in-polygon-hao';

import { normalizeBearingDeg, RADIANS_PER_DEGREE, type LatLon } from '../geo';
import type { AirspaceBounds } from './airspace';
import { getEnclosingBounds, getLocalScale, interpolatePosition } from './planar';

/** A part of a segment, in fractions of its length. */
export interface SegmentInterval {
  start: number;
  end: number;
}

interface BoundaryPoint {
  position: LatLon;
  distanceM: number;
  bearingDeg: number;
}

/** A position in the frame of a segment, whose start is the origin. */
interface SegmentOffset {
  alongM: number;
  acrossM: number;
}

// Gives a segment of zero length a direction.
const MIN_SEGMENT_LENGTH_M = 0.001;
const EDGE_INDEX_NODE_SIZE = 8;

/** Returns the range of alongM over the part of an edge within halfWidthM of the segment's line. */
function clipEdge(
  from: SegmentOffset,
  to: SegmentOffset,
  halfWidthM: number,
): { minM: number; maxM: number } | undefined {
  const minAcrossM = Math.max(Math.min(from.acrossM, to.acrossM), -halfWidthM);
  const maxAcrossM = Math.min(Math.max(from.acrossM, to.acrossM), halfWidthM);
  if (minAcrossM > maxAcrossM) {
    return undefined;
  }
  const isParallel = from.acrossM === to.acrossM;
  const slope = (to.alongM - from.alongM) / (to.acrossM - from.acrossM);
  const firstM = isParallel ? from.alongM : from.alongM + slope * (minAcrossM - from.acrossM);
  const secondM = isParallel ? to.alongM : from.alongM + slope * (maxAcrossM - from.acrossM);
  return { minM: Math.min(firstM, secondM), maxM: Math.max(firstM, secondM) };
}

/** Appends to intervals, which are sorted by start, merging with the last one where they touch. */
function appendInterval(intervals: SegmentInterval[], interval: SegmentInterval): void {
  const last = intervals.at(-1);
  if (last && interval.start <= last.end) {
    last.end = Math.max(last.end, interval.end);
  } else {
    intervals.push(interval);
  }
}

/** A ring with indexed edges, which are straight in latitude and longitude. */
export class IndexedPolygon {
  private readonly rings: [number, number][][];
  private readonly vertices: LatLon[];
  private readonly edgeTree: Flatbush;

  constructor(ring: [number, number][]) {
    this.rings = [ring];
    this.vertices = ring.map((position) => ({ lat: position[1], lon: position[0] }));
    this.edgeTree = new Flatbush(ring.length - 1, EDGE_INDEX_NODE_SIZE);
    for (let edgeIndex = 0; edgeIndex < ring.length - 1; edgeIndex++) {
      const from = this.vertices[edgeIndex];
      const to = this.vertices[edgeIndex + 1];
      this.edgeTree.add(
        Math.min(from.lon, to.lon),
        Math.min(from.lat, to.lat),
        Math.max(from.lon, to.lon),
        Math.max(from.lat, to.lat),
      );
    }
    this.edgeTree.finish();
  }

  /** A position on the boundary is contained. */
  containsPosition({ lat, lon }: LatLon): boolean {
    return pointInPolygon([lon, lat], this.rings) !== false;
  }

  /** When false, bounds lie wholly inside or wholly outside the polygon. */
  canIntersectBoundary(bounds: AirspaceBounds): boolean {
    return this.findEdges(bounds).length > 0;
  }

  isNearBoundary(position: LatLon, maxDistanceM: number): boolean {
    const edgeIndexes = this.findEdges(getEnclosingBounds([position], maxDistanceM));
    return (
      edgeIndexes.length > 0 &&
      this.findNearestOnEdges(position, edgeIndexes).distanceM <= maxDistanceM
    );
  }

  findNearestBoundaryPoint(position: LatLon): BoundaryPoint {
    // The tree ranks edges by their bounds in degrees, so its nearest gives only an upper bound.
    const seedIndexes = this.edgeTree.neighbors(position.lon, position.lat, 1);
    const maxDistanceM = this.findNearestOnEdges(position, seedIndexes).distanceM;
    const edgeIndexes = this.findEdges(getEnclosingBounds([position], maxDistanceM));
    return this.findNearestOnEdges(position, edgeIndexes.concat(seedIndexes));
  }

  /**
   * Returns, in order, the parts of a segment on which a square that extends marginM to each side
   * touches the polygon. Edges are intersected, not sampled, so no polygon is too thin to be found.
   */
  findOverlaps(from: LatLon, to: LatLon, marginM: number): SegmentInterval[] {
    const overlaps: SegmentInterval[] = [];
    // Between two boundary contacts, the segment is wholly inside or wholly outside.
    const appendGapIfInside = (end: number): void => {
      const start = overlaps.at(-1)?.end ?? 0;
      if (start < end && this.containsPosition(interpolatePosition(from, to, (start + end) / 2))) {
        appendInterval(overlaps, { start, end });
      }
    };
    for (const contact of this.findBoundaryContacts(from, to, marginM)) {
      appendGapIfInside(contact.start);
      appendInterval(overlaps, contact);
    }
    appendGapIfInside(1);
    return overlaps;
  }

  private findEdges({ west, south, east, north }: AirspaceBounds): number[] {
    return this.edgeTree.search(west, south, east, north);
  }

  private findNearestOnEdges(position: LatLon, edgeIndexes: number[]): BoundaryPoint {
    const { metresPerLatDeg, metresPerLonDeg } = getLocalScale(position.lat);
    let nearest = { eastM: 0, northM: 0, squaredDistance: Infinity };
    for (const edgeIndex of edgeIndexes) {
      const from = this.vertices[edgeIndex];
      const to = this.vertices[edgeIndex + 1];
      const fromEastM = (from.lon - position.lon) * metresPerLonDeg;
      const fromNorthM = (from.lat - position.lat) * metresPerLatDeg;
      const edgeEastM = (to.lon - from.lon) * metresPerLonDeg;
      const edgeNorthM = (to.lat - from.lat) * metresPerLatDeg;
      const squaredLength = edgeEastM * edgeEastM + edgeNorthM * edgeNorthM;
      const dotProduct = -(fromEastM * edgeEastM + fromNorthM * edgeNorthM);
      const fraction = dotProduct > 0 ? Math.min(1, dotProduct / squaredLength) : 0;
      const eastM = fromEastM + edgeEastM * fraction;
      const northM = fromNorthM + edgeNorthM * fraction;
      const squaredDistance = eastM * eastM + northM * northM;
      if (squaredDistance < nearest.squaredDistance) {
        nearest = { eastM, northM, squaredDistance };
      }
    }
    return {
      position: {
        lat: position.lat + nearest.northM / metresPerLatDeg,
        lon: position.lon + nearest.eastM / metresPerLonDeg,
      },
      distanceM: Math.sqrt(nearest.squaredDistance),
      bearingDeg: normalizeBearingDeg(
        Math.atan2(nearest.eastM, nearest.northM) / RADIANS_PER_DEGREE,
      ),
    };
  }

  private findBoundaryContacts(from: LatLon, to: LatLon, marginM: number): SegmentInterval[] {
    const { metresPerLatDeg, metresPerLonDeg } = getLocalScale(from.lat);
    const segmentEastM = (to.lon - from.lon) * metresPerLonDeg;
    const isPoint = from.lat === to.lat && from.lon === to.lon;
    const segmentNorthM = isPoint ? MIN_SEGMENT_LENGTH_M : (to.lat - from.lat) * metresPerLatDeg;
    const lengthM = Math.hypot(segmentEastM, segmentNorthM);
    const projectVertex = (vertexIndex: number): SegmentOffset => {
      const eastM = (this.vertices[vertexIndex].lon - from.lon) * metresPerLonDeg;
      const northM = (this.vertices[vertexIndex].lat - from.lat) * metresPerLatDeg;
      return {
        alongM: (eastM * segmentEastM + northM * segmentNorthM) / lengthM,
        acrossM: (eastM * segmentNorthM - northM * segmentEastM) / lengthM,
      };
    };

    const contacts: SegmentInterval[] = [];
    for (const edgeIndex of this.findEdges(getEnclosingBounds([from, to], marginM * Math.SQRT2))) {
      const range = clipEdge(projectVertex(edgeIndex), projectVertex(edgeIndex + 1), marginM);
      if (range && range.maxM + marginM >= 0 && range.minM - marginM <= lengthM) {
        contacts.push({
          start: Math.max(0, (range.minM - marginM) / lengthM),
          end: Math.min(1, (range.maxM + marginM) / lengthM),
        });
      }
    }
    return contacts.sort((first, second) => first.start - second.start);
  }
}
