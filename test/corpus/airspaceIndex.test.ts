import { AirspaceIndex, getAirspaceRing, getDistanceM, parseOpenAir } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { readSampleText } from '../../dev/sampleData';
import { createRandom } from '../../dev/simulator';

const { airspaces } = parseOpenAir(readSampleText('formats/airspace/france.txt'));
const references = airspaces.map((airspace) => {
  const ring = getAirspaceRing(airspace);
  const lons = ring.map(([lon]) => lon);
  const lats = ring.map(([, lat]) => lat);
  return { id: airspace.id, lons, lats, minLat: Math.min(...lats), maxLat: Math.max(...lats) };
});

function createPositions(count) {
  const random = createRandom(1);
  return Array.from({ length: count }, () => ({
    lat: random.getUniform(42.3, 51.1),
    lon: random.getUniform(-4.8, 8.2),
  }));
}

/** Counts the edges that cross the parallel east of the position. */
function isInside({ lons, lats, minLat, maxLat }, { lat, lon }) {
  if (lat < minLat || lat > maxLat) {
    return false;
  }
  let crossingCount = 0;
  for (let index = 1; index < lats.length; index++) {
    if (lats[index - 1] > lat !== lats[index] > lat) {
      const fraction = (lat - lats[index - 1]) / (lats[index] - lats[index - 1]);
      crossingCount += Number(lons[index - 1] + fraction * (lons[index] - lons[index - 1]) > lon);
    }
  }
  return crossingCount % 2 === 1;
}

/** Returns the geodesic distance to the nearest point of any edge. */
function getAirspaceDistanceM(reference, position) {
  const { lons, lats } = reference;
  const lonWeight = Math.cos((position.lat * Math.PI) / 180) ** 2;
  let nearest = { squaredDistance: Infinity };
  for (let index = 1; index < lats.length; index++) {
    const edgeLon = lons[index - 1] - lons[index];
    const edgeLat = lats[index - 1] - lats[index];
    const dotProduct =
      (position.lon - lons[index]) * edgeLon * lonWeight + (position.lat - lats[index]) * edgeLat;
    const fraction = Math.min(
      1,
      Math.max(0, dotProduct / (edgeLon ** 2 * lonWeight + edgeLat ** 2)),
    );
    const lon = lons[index] + fraction * edgeLon;
    const lat = lats[index] + fraction * edgeLat;
    const squaredDistance = (lon - position.lon) ** 2 * lonWeight + (lat - position.lat) ** 2;
    if (squaredDistance < nearest.squaredDistance) {
      nearest = { lat, lon, squaredDistance };
    }
  }
  return isInside(reference, position) ? 0 : getDistanceM(position, nearest);
}

test('finds the same airspaces as brute force at 100,000 positions in France', () => {
  const index = new AirspaceIndex(airspaces);
  let matchCount = 0;

  const mismatches = createPositions(100_000).filter((position) => {
    const expectedIds = references
      .filter((reference) => isInside(reference, position))
      .map(({ id }) => id);
    const ids = index.findAtPosition(position).map(({ id }) => id);
    matchCount += ids.length;
    return ids.sort().join() !== expectedIds.sort().join();
  });

  expect(mismatches).toEqual([]);
  expect(matchCount).toBeGreaterThan(50_000);
});

test('finds the nearest distance within 0.2 % of brute force at 1,000 positions in France', () => {
  const limits = {
    floor: { reference: 'ground', value: 0, unit: 'ft' },
    ceiling: { reference: 'unlimited' },
  };
  const index = new AirspaceIndex(airspaces.map((airspace) => ({ ...airspace, ...limits })));

  const mismatches = createPositions(1000).filter((position) => {
    const distancesM = references
      .filter(({ minLat, maxLat }) => position.lat > minLat - 0.2 && position.lat < maxLat + 0.2)
      .map((reference) => getAirspaceDistanceM(reference, position));
    const expectedDistanceM = Math.min(20_000, ...distancesM);
    const distanceM =
      index.findNearest({ ...position, gpsAltM: 1000 })?.horizontalDistanceM ?? 20_000;
    return Math.abs(distanceM - expectedDistanceM) > 0.002 * expectedDistanceM;
  });

  expect(mismatches).toEqual([]);
});
