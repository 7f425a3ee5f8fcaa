import { getTerrainTile } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { GENERATED_COVERAGE, generatedTerrain } from '../../../../../dev/maps/generatedTerrain';
import { createTestServer } from '../../../../../test/support/testServer';
import { createMapData } from '../maps/mapData';

const northernBasemap = {
  readInfo: async () => ({ maxZoom: 14 }),
  readTile: async ({ z, y }) => (y < 2 ** z / 2 ? Buffer.from('vector tile') : undefined),
};
const maps = createMapData({
  basemap: northernBasemap,
  terrain: generatedTerrain,
  terrainCoverage: [GENERATED_COVERAGE],
});
const { client } = await createTestServer({ dependencies: { maps } });

test.each([
  ['Annecy', { lat: 45.85, lon: 6.22 }, { hasBasemap: true, hasTerrain: true }],
  ['Bir', { lat: 32.05, lon: 76.72 }, { hasBasemap: true, hasTerrain: false }],
  ['Quixadá', { lat: -4.97, lon: -39.02 }, { hasBasemap: false, hasTerrain: false }],
  ['the North Pole', { lat: 90, lon: 0 }, { hasBasemap: false, hasTerrain: false }],
])('reports which archives cover %s', async (_name, position, expectedCoverage) => {
  const { row, column } = getTerrainTile(position);

  const response = await client.get(`/maps/coverage/${row}/${column}`);

  expect(response.body).toEqual(expectedCoverage);
});
