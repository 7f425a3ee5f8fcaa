import { expect, test } from 'vitest';

import { AirspaceIndex } from './airspaceIndex';
import { createFix, createRectangle, START_MS } from './testSupport';
import { findTrackEntries } from './trackEntries';

const createTrack = (getEastM) =>
  Array.from({ length: 400 }, (_, elapsedS) => createFix(elapsedS, getEastM(elapsedS), 0, 2000));
const EASTBOUND = createTrack((elapsedS) => -1005 + 10 * elapsedS);
const findEntries = (options, points = EASTBOUND, getTerrainM = undefined) =>
  findTrackEntries(new AirspaceIndex([createRectangle(options)]), points, { getTerrainM });

test('gives the time ranges of a passage with and without the margin', async () => {
  expect(await findEntries({ eastM: 2000 })).toMatchObject([
    {
      certainty: 'certain',
      startMs: START_MS + 99_000,
      endMs: START_MS + 302_000,
      certainRange: { startMs: START_MS + 103_000, endMs: START_MS + 298_000 },
    },
  ]);
});

test.each([
  ['10 m inside the boundary', { southM: -10 }, 'withinMargin'],
  ['10 m below the floor', { floor: '2010m' }, 'withinMargin'],
  ['170 m above a flight level by GPS', { floor: 'FL60' }, 'withinMargin'],
  ['over a limit above unknown terrain', { ceiling: '300m AGL' }, 'unknownTerrain'],
])('is uncertain of a track %s', async (_description, options, certainty) => {
  expect(await findEntries(options)).toMatchObject([{ certainty }]);
});

test.each([
  ['beside the airspace', { southM: 30 }],
  ['under the airspace', { floor: '2100m' }],
  ['through inactive airspace', { activation: '2026-06-02T00:00Z/NONE' }],
])('finds no entry for a track %s', async (_description, options) => {
  expect(await findEntries(options)).toEqual([]);
});

test.each([
  [1000, []],
  [1900, [{ certainty: 'certain' }]],
])('resolves a limit above terrain at %d m', async (terrainM, expectedEntries) => {
  expect(await findEntries({ ceiling: '300m AGL' }, EASTBOUND, () => terrainM)).toMatchObject(
    expectedEntries,
  );
});

test('gives one entry for circling over a boundary', async () => {
  expect(
    await findEntries(
      {},
      createTrack((elapsedS) => 50 * Math.sin(elapsedS / 4)),
    ),
  ).toHaveLength(1);
});

test('gives two entries for a track that leaves for minutes and returns', async () => {
  const points = createTrack((elapsedS) => 10 * Math.abs(elapsedS - 200) - 1000);

  expect(await findEntries({}, points)).toHaveLength(2);
});

test('finds a strip that lies between two fixes', async () => {
  const sparsePoints = EASTBOUND.filter((_, index) => index % 10 === 0);

  expect(await findEntries({ westM: 40, eastM: 50 }, sparsePoints)).toMatchObject([
    { certainty: 'withinMargin' },
  ]);
});

test.each([
  ['a working pressure sensor', (gpsAltM) => gpsAltM - 50, 'certain'],
  ['a stuck pressure sensor', () => 500, 'withinMargin'],
])('checks a flight level with %s', async (_description, getBaroAltM, certainty) => {
  const points = EASTBOUND.map((point, index) => {
    const gpsAltM = 1650 + index;
    return { ...point, gpsAltM, baroAltM: getBaroAltM(gpsAltM) };
  });

  expect(await findEntries({ floor: 'FL60' }, points)).toMatchObject([{ certainty }]);
});

test('finds no entry for an empty track', async () => {
  expect(await findEntries({}, [])).toEqual([]);
});
