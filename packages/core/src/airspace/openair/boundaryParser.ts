import type { LatLon } from '../../geo';
import { METRES_PER_NAUTICAL_MILE } from '../../units';
import { encodeBoundary, getAirspaceRing, type Airspace } from '../airspace';
import { getEnclosingBounds } from '../planar';
import { createArcVertices, getPolarPosition, type PolarPosition } from './arcs';
import { BOUNDARY_COMMANDS, describeMismatch, type Block, type OpenAirRecord } from './blocks';
import { parseCoordinate } from './coordinates';
import { assertSizeLimit, BlockError } from './errors';

const MAX_FILE_VERTEX_COUNT = 1_000_000;
const MAX_RADIUS_NM = 500;
const UNSIGNED_NUMBER = /^(\d+(\.\d*)?|\.\d+)$/;
const VARIABLE = /^([A-Z]) ?= ?(.*)$/;
const ARC_END_POINTS = /^([^EW]+[EW]) ?,?(.+)$/;

function createBoundaryError(record: OpenAirRecord, expectedSyntax: string): BlockError {
  const message = describeMismatch(record, expectedSyntax);
  return new BlockError('invalid_boundary', record.lineNumber, message);
}

function parseNumbers(record: OpenAirRecord, fieldNames: string[]): number[] {
  const fields = record.value.split(',').map((field) => field.trim());
  if (
    fields.length !== fieldNames.length ||
    !fields.every((field) => UNSIGNED_NUMBER.test(field))
  ) {
    throw createBoundaryError(record, `${fieldNames.join(', ')} with "." as the decimal separator`);
  }
  return fields.map(Number);
}

function encodeRing(vertices: LatLon[], lineNumber: number): Pick<Airspace, 'bounds' | 'boundary'> {
  const boundary = encodeBoundary(vertices);
  // Encoding rounds the vertices, and the bounds must enclose the rounded ones.
  const ring = getAirspaceRing({ boundary }).map((position) => ({
    lat: position[1],
    lon: position[0],
  }));
  // A line is valid: files for free flight describe a cable by its 2 ends.
  if (ring.every(({ lat, lon }) => lat === ring[0].lat && lon === ring[0].lon)) {
    throw new BlockError('invalid_boundary', lineNumber, 'Expected at least 2 distinct vertices');
  }
  const bounds = getEnclosingBounds(ring);
  if (bounds.east - bounds.west > 180) {
    throw new BlockError('invalid_boundary', lineNumber, 'Boundary crosses the 180° meridian');
  }
  return { bounds, boundary };
}

function assertSingleRing(block: Block): void {
  const circle = block.find((record) => record.command === 'DC');
  if (
    circle &&
    block.some((record) => record !== circle && BOUNDARY_COMMANDS.includes(record.command))
  ) {
    throw createBoundaryError(circle, 'no other boundary record in the block of a circle');
  }
}

/** Parses the boundaries of one file. A short arc record yields many vertices, so it counts them. */
export class BoundaryParser {
  private fileVertexCount = 0;
  private center: LatLon | undefined;
  private direction: 'clockwise' | 'counterclockwise' = 'clockwise';

  parseBoundary(block: Block): Pick<Airspace, 'bounds' | 'boundary'> {
    assertSingleRing(block);
    this.center = undefined;
    this.direction = 'clockwise';
    const vertices: LatLon[] = [];
    for (const record of block) {
      const recordVertices = this.parseRecord(record);
      this.fileVertexCount += recordVertices.length;
      assertSizeLimit(this.fileVertexCount, MAX_FILE_VERTEX_COUNT, 'vertices');
      vertices.push(...recordVertices);
    }
    return encodeRing(vertices, block[0].lineNumber);
  }

  private parseRecord(record: OpenAirRecord): LatLon[] {
    switch (record.command) {
      case 'DP':
        return [parseCoordinate(record.value, record)];
      case 'DB':
        return this.parseArcByEndPoints(record);
      case 'DA':
        return this.createArcByBearings(record, parseNumbers(record, ['radius', 'start', 'end']));
      case 'DC':
        return this.createArcByBearings(record, [...parseNumbers(record, ['radius']), 0, 360]);
      case 'V':
        this.setVariable(record);
        return [];
      default:
        return [];
    }
  }

  private setVariable(record: OpenAirRecord): void {
    const [, name, value] = VARIABLE.exec(record.value.toUpperCase()) ?? [];
    const isZoomLevel = name === 'Z';
    if (name === 'X') {
      this.center = parseCoordinate(value, record);
    } else if (name === 'D' && (value === '+' || value === '-')) {
      this.direction = value === '+' ? 'clockwise' : 'counterclockwise';
    } else if (!isZoomLevel) {
      throw createBoundaryError(record, 'V X=coordinate, V D=+ or V D=-');
    }
  }

  private getCenter(record: OpenAirRecord): LatLon {
    if (!this.center) {
      throw createBoundaryError(record, 'V X= before an arc or a circle');
    }
    return this.center;
  }

  private parseArcByEndPoints(record: OpenAirRecord): LatLon[] {
    const match = ARC_END_POINTS.exec(record.value.toUpperCase());
    if (!match) {
      throw createBoundaryError(record, '2 coordinates');
    }
    const center = this.getCenter(record);
    const start = getPolarPosition(center, parseCoordinate(match[1], record));
    const end = getPolarPosition(center, parseCoordinate(match[2], record));
    return this.createArc(record, start, end);
  }

  private createArcByBearings(
    record: OpenAirRecord,
    [radiusNm, startDeg, endDeg]: number[],
  ): LatLon[] {
    if (Math.max(startDeg, endDeg) > 360) {
      throw createBoundaryError(record, 'bearings of at most 360°');
    }
    const radiusM = radiusNm * METRES_PER_NAUTICAL_MILE;
    return this.createArc(
      record,
      { radiusM, bearingDeg: startDeg },
      { radiusM, bearingDeg: endDeg },
    );
  }

  private createArc(record: OpenAirRecord, start: PolarPosition, end: PolarPosition): LatLon[] {
    const radiusNm = Math.max(start.radiusM, end.radiusM) / METRES_PER_NAUTICAL_MILE;
    if (radiusNm === 0 || radiusNm > MAX_RADIUS_NM) {
      throw createBoundaryError(record, `a radius above 0 and at most ${MAX_RADIUS_NM} NM`);
    }
    return createArcVertices(this.getCenter(record), start, end, this.direction);
  }
}
