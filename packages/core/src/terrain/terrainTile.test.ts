import { expect, test } from 'vitest';

import {
  encodeTerrainTile,
  getTerrainTile,
  getTerrainTilePositions,
  getTerrainTiles,
  sampleTerrainTile,
} from './terrainTile';

function sampleSurface(getElevationM, position) {
  const elevationsM = getTerrainTilePositions(getTerrainTile(position)).map(getElevationM);
  return sampleTerrainTile(new DataView(encodeTerrainTile(elevationsM).buffer), position);
}

test.each([
  ['between samples', { lat: 0.1004, lon: 0.2002 }, 600.96],
  ['on a corner', { lat: 0.25, lon: 0.25 }, 900],
  ['in the south-western hemisphere and below sea level', { lat: -0.1004, lon: -0.2002 }, -600.96],
])('interpolates a slope %s', (_description, position, expectedM) => {
  expect(sampleSurface(({ lat, lon }) => 1200 * lat + 2400 * lon, position)).toBeCloseTo(expectedM);
});

test('gives no elevation beside a sample with no data', () => {
  const getElevationM = ({ lon }) => (lon > 6.1001 ? null : 1000);

  expect(sampleSurface(getElevationM, { lat: 45.1, lon: 6.1004 })).toBeUndefined();
});

test('lists the tiles on both sides of the antimeridian', () => {
  expect(getTerrainTiles({ west: 179.9, south: -17.2, east: 180.1, north: -17.1 })).toEqual([
    { row: 291, column: 1439 },
    { row: 291, column: 0 },
  ]);
});
