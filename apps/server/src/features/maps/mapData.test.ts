import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createMapData } from './mapData';
import { mapSettingsSchema } from './settings';

const ANNECY = { lat: 45.9, lon: 6.1 };
// Terrarium pixels: 131 * 256 + 232 - 32768 = 1000, and 135 * 256 + 208 - 32768 = 2000.
const PIXEL_1000_M = [131, 232, 0];
const PIXEL_2000_M = [135, 208, 0];

/** Returns an archive of 2 x 2 WebP tiles; rowByZoom gives the west and east pixel of each zoom. */
function createTerrain(rowByZoom) {
  return {
    readInfo: async () => ({ maxZoom: 11 }),
    readTile: async ({ z }) =>
      rowByZoom[z] &&
      sharp(Buffer.from([rowByZoom[z], rowByZoom[z]].flat(2)), {
        raw: { width: 2, height: 2, channels: 3 },
      })
        .webp({ lossless: true })
        .toBuffer(),
  };
}

const flatTerrain = createTerrain({ 11: [PIXEL_1000_M, PIXEL_1000_M] });

test('interpolates between pixel centres', async () => {
  const maps = createMapData({ terrain: createTerrain({ 8: [PIXEL_1000_M, PIXEL_2000_M] }) });
  const tileWidthDeg = 360 / 256;
  const positions = [0.25, 0.5, 0.75].map((fraction) => ({ lat: 1, lon: fraction * tileWidthDeg }));

  expect(await maps.getElevationsM(positions)).toEqual([1000, 1500, 2000]);
});

test('uses the highest zoom that has a tile', async () => {
  const terrain = createTerrain({
    8: [PIXEL_1000_M, PIXEL_1000_M],
    9: [PIXEL_2000_M, PIXEL_2000_M],
  });

  expect(await createMapData({ terrain }).getElevationsM([ANNECY])).toEqual([2000]);
});

test('returns null where the archive has only coarse tiles', async () => {
  const terrain = createTerrain({ 7: [PIXEL_1000_M, PIXEL_1000_M] });

  expect(await createMapData({ terrain }).getElevationsM([ANNECY])).toEqual([null]);
});

test('returns null outside TERRAIN_COVERAGE', async () => {
  const settings = mapSettingsSchema.parse({ TERRAIN_COVERAGE: '11,47,12,48; 5, 45, 7, 46' });
  const maps = createMapData({ terrain: flatTerrain, terrainCoverage: settings.TERRAIN_COVERAGE });

  expect(await maps.getElevationsM([ANNECY, { lat: 46.1, lon: 6.1 }])).toEqual([1000, null]);
});

test.each(['5,45,7', '7,45,5,46', 'alps'])('rejects TERRAIN_COVERAGE=%s', (TERRAIN_COVERAGE) => {
  expect(mapSettingsSchema.safeParse({ TERRAIN_COVERAGE }).success).toBe(false);
});

test('returns null at a pole, which no tile covers', async () => {
  expect(
    await createMapData({ terrain: flatTerrain }).getElevationsM([{ lat: 90, lon: 0 }]),
  ).toEqual([null]);
});

test('returns null without a terrain archive', async () => {
  expect(await createMapData({}).getElevationsM([ANNECY])).toEqual([null]);
});

test('rejects positions spread over too many tiles', async () => {
  const positions = Array.from({ length: 401 }, (_, index) => ({ lat: 0, lon: index / 4 }));

  await expect(
    createMapData({ terrain: flatTerrain }).getElevationsM(positions),
  ).rejects.toMatchObject({ code: 'limit_exceeded' });
});
