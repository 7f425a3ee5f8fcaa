import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { describe, expect, test } from 'vitest';

import { getDestination } from '../geo';
import { findFreeDistance, FreeDistanceSearch } from './freeDistanceSearch';
import { XCONTEST_RULES } from './rules';
import { ScoreSearch, scoreTrack } from './scoreSearch';

const ORIGIN = { lat: 46, lon: 7 };

function getGeodesicM(from, to) {
  return geographiclib.Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).s12;
}

function createPoint([eastKm, northKm], origin = ORIGIN) {
  const bearingDeg = (Math.atan2(eastKm, northKm) * 180) / Math.PI;
  const distanceM = 1000 * Math.hypot(eastKm, northKm);
  const end = geographiclib.Geodesic.WGS84.Direct(origin.lat, origin.lon, bearingDeg, distanceM);
  return { lat: end.lat2, lon: end.lon2 };
}

/** Creates a track of straight legs through waypoints, each given as [east, north] in km. */
function createTrack(waypoints, { fixesPerLeg = 100, origin = ORIGIN } = {}) {
  const legPoints = waypoints.slice(1).flatMap((to, legIndex) =>
    Array.from({ length: fixesPerLeg }, (_, index) => {
      const share = (index + 1) / fixesPerLeg;
      const from = waypoints[legIndex];
      return createPoint(
        [0, 1].map((axis) => from[axis] + share * (to[axis] - from[axis])),
        origin,
      );
    }),
  );
  return [createPoint(waypoints[0], origin), ...legPoints];
}

/** Parses "0,0 3,4" as waypoints. */
function parseWaypoints(text) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

function findFreeDistanceByBruteForce(distancesM) {
  let lengthsM = distancesM.map(() => 0);
  for (let legIndex = 0; legIndex < 4; legIndex++) {
    lengthsM = distancesM.map((row, to) =>
      Math.max(...row.slice(0, to + 1).map((legM, from) => lengthsM[from] + legM)),
    );
  }
  return Math.max(...lengthsM);
}

function getTriangleScore(sidesM, closingM) {
  const perimeterM = sidesM[0] + sidesM[1] + sidesM[2];
  const faiBonus = Math.min(...sidesM) >= 0.28 * perimeterM ? 0.2 : 0;
  const closedBonus = closingM <= 0.05 * perimeterM ? 0.2 : 0;
  const multiplier = closingM <= 0.2 * perimeterM ? 1.2 + faiBonus + closedBonus : 0;
  return ((perimeterM - closingM) / 1000) * multiplier;
}

function scoreTrianglesByBruteForce(distancesM) {
  let bestScore = 0;
  for (let a = 0; a < distancesM.length; a++) {
    let closingM = Infinity;
    for (let c = distancesM.length - 1; c > a; c--) {
      closingM = Math.min(closingM, ...distancesM[c].slice(0, a + 1));
      for (let b = a + 1; b < c; b++) {
        const sidesM = [distancesM[a][b], distancesM[b][c], distancesM[a][c]];
        bestScore = Math.max(bestScore, getTriangleScore(sidesM, closingM));
      }
    }
  }
  return bestScore;
}

function getDistanceMatrixM(points) {
  return points.map((from) => points.map((to) => getGeodesicM(from, to)));
}

describe('findFreeDistance', () => {
  test('is 0 with no turnpoints for an empty track', () => {
    expect(findFreeDistance([])).toEqual({ distanceM: 0, turnpointIndices: [] });
  });

  test.each([1, 2, 1000])('is 0 for %i fixes at one position', (fixCount) => {
    const result = findFreeDistance(Array(fixCount).fill(ORIGIN));

    expect(result).toEqual({ distanceM: 0, turnpointIndices: [0, 0, 0, 0, 0] });
  });

  test.each([
    ['north', [0, 600], { lat: 0, lon: 0 }],
    ['east', [600, 0], { lat: 0, lon: 0 }],
    ['across the antimeridian', [600, 0], { lat: -40, lon: 178 }],
    ['across the pole', [0, 600], { lat: 88, lon: 0 }],
  ])('measures 600 km %s to within 3 m', (_name, end, origin) => {
    const { distanceM } = findFreeDistance([origin, createPoint(end, origin)]);

    expect(Math.abs(distanceM - 600_000)).toBeLessThan(3);
  });

  test('uses the corners of a zigzag as turnpoints', () => {
    const result = findFreeDistance(createTrack(parseWaypoints('0,0 3,4 6,0 9,4 12,0')));

    expect(result).toEqual({
      distanceM: expect.closeTo(20_000, 0),
      turnpointIndices: [0, 100, 200, 300, 400],
    });
  });

  test('finds the five longest beats among 3000 on one ridge', () => {
    const extensionsKm = { 100: 0.01, 701: 0.01, 1500: 0.01, 2101: 0.01, 2900: 0.01 };
    const waypoints = Array.from({ length: 3000 }, (_, index) => [
      (index % 2 === 0 ? -1 : 1) * (0.5 + (extensionsKm[index] ?? 0)),
      0,
    ]);

    const { distanceM } = findFreeDistance(createTrack(waypoints, { fixesPerLeg: 7 }));

    expect(distanceM).toBeCloseTo(4080, 0);
  });
});

describe('scoreTrack', () => {
  test('scores an empty track as a free flight of 0 points', () => {
    expect(scoreTrack([], XCONTEST_RULES)).toEqual({
      routeType: 'free_flight',
      distanceM: 0,
      score: 0,
      turnpointIndices: [],
    });
  });

  test.each([
    ['free_flight', '0,0 30,40', 50_000, 50],
    ['closed_fai_triangle', '0,0 6,8 12,0 0,0', 32_000, 51.2],
    ['fai_triangle', '4,0 0,0 6,8 12,0 8,0', 28_000, 39.2],
    ['closed_flat_triangle', '0,0 12,5 24,0 0,0', 50_000, 70],
    ['flat_triangle', '10,0 0,0 12,5 24,0 14,0', 46_000, 55.2],
  ])('scores a %s', (routeType, waypoints, distanceM, score) => {
    const result = scoreTrack(createTrack(parseWaypoints(waypoints)), XCONTEST_RULES);

    expect(result).toMatchObject({
      routeType,
      distanceM: expect.closeTo(distanceM, -1),
      score: expect.closeTo(score, 2),
    });
  });

  test('reports the corners and the closing of a triangle', () => {
    const result = scoreTrack(createTrack(parseWaypoints('4,0 0,0 6,8 12,0 8,0')), XCONTEST_RULES);

    expect(result).toMatchObject({
      turnpointIndices: [100, 200, 300],
      closing: { startIndex: 0, endIndex: 400, distanceM: expect.closeTo(4000, 0) },
    });
  });

  test('follows the rules that it is given', () => {
    const rules = { freeFlightPointsPerKm: 2, triangles: XCONTEST_RULES.triangles };

    const result = scoreTrack(createTrack(parseWaypoints('0,0 6,8 12,0 0,0')), rules);

    expect(result).toMatchObject({ routeType: 'free_flight', score: expect.closeTo(64, 2) });
  });

  test('combines the widest corners of 500 laps', () => {
    const waypoints = Array(500).fill(parseWaypoints('0.02,0 6,7.98 11.98,0')).flat();
    Object.assign(waypoints, { 300: [0, 0], 700: [6, 8], 1301: [12, 0] });

    const result = scoreTrack(createTrack(waypoints, { fixesPerLeg: 11 }), XCONTEST_RULES);

    expect(result.turnpointIndices).toEqual([3300, 7700, 14_311]);
  });

  test('ends at its work limit on positions scattered over the globe', () => {
    const points = Array.from({ length: 5000 }, (_, index) => ({
      lat: 80 * Math.sin(index ** 2),
      lon: 180 * Math.sin(index ** 3),
    }));
    const search = new ScoreSearch(points, XCONTEST_RULES);

    search.runIterations(100_000);

    expect(search).toMatchObject({ isDone: true, hasReachedWorkLimit: true });
  });
});

describe('agreement with brute force', () => {
  const stepArbitrary = fc.record({
    turnDeg: fc.integer({ min: -180, max: 180 }),
    lengthM: fc.oneof({ weight: 9, arbitrary: fc.integer({ min: 30, max: 900 }) }, fc.constant(0)),
  });
  // From near-straight flights through loops to random walks.
  const createTrackArbitrary = (minLength, maxLength) =>
    fc
      .record({
        steps: fc.array(stepArbitrary, { minLength, maxLength, size: 'max' }),
        turnScale: fc.constantFrom(0.01, 0.2, 1),
        loopCount: fc.constantFrom(0, 0.8, 1, 2),
      })
      .map(({ steps, turnScale, loopCount }) => {
        let point = ORIGIN;
        let headingDeg = 0;
        return steps.map(({ turnDeg, lengthM }) => {
          headingDeg += turnDeg * turnScale + (360 * loopCount) / steps.length;
          point = getDestination(point, lengthM, headingDeg);
          return point;
        });
      });

  function assertShortfall(getShortfallM) {
    const checkTrack = (points) => {
      const shortfallM = getShortfallM(points, getDistanceMatrixM(points));

      expect(shortfallM).toBeGreaterThan(-0.01);
      expect(shortfallM).toBeLessThan(6);
    };
    fc.assert(fc.property(createTrackArbitrary(1, 50), checkTrack), { seed: 1, numRuns: 200 });
    // These tracks span two blocks of the range tree.
    fc.assert(fc.property(createTrackArbitrary(280, 300), checkTrack), {
      seed: 1,
      numRuns: 3,
      endOnFailure: true,
    });
  }

  test('holds for the free distance', () => {
    assertShortfall(
      (points, distancesM) =>
        findFreeDistanceByBruteForce(distancesM) - findFreeDistance(points).distanceM,
    );
  });

  test.each([1, 0])(
    'holds for the score with %i points per km of free flight',
    (freeFlightPointsPerKm) => {
      assertShortfall((points, distancesM) => {
        const expectedScore = Math.max(
          (findFreeDistanceByBruteForce(distancesM) / 1000) * freeFlightPointsPerKm,
          scoreTrianglesByBruteForce(distancesM),
        );
        return (
          1000 *
          (expectedScore - scoreTrack(points, { ...XCONTEST_RULES, freeFlightPointsPerKm }).score)
        );
      });
    },
  );
});

describe('stepwise searches', () => {
  const points = createTrack(parseWaypoints('0,0 6,8 12,0 0,0'), { fixesPerLeg: 1000 });

  function recordSteps(getValue) {
    const search = new ScoreSearch(points, XCONTEST_RULES);
    const values = [getValue(search)];
    while (!search.isDone) {
      search.runIterations(1);
      values.push(getValue(search));
    }
    return values;
  }

  test('progress rises from 0 to 1', () => {
    const values = recordSteps((search) => search.progress);

    expect(values).toEqual([0, ...values.slice(1, -1).sort((a, b) => a - b), 1]);
  });

  test('the score so far never decreases', () => {
    const scores = recordSteps((search) => search.getScore().score);

    expect(scores).toEqual([...scores].sort((a, b) => a - b));
  });

  test('the first iteration reads only the beginning of the track', () => {
    let readCount = 0;
    const countingPoints = points.map(({ lat, lon }) => ({
      lon,
      get lat() {
        readCount++;
        return lat;
      },
    }));

    new FreeDistanceSearch(countingPoints).runIterations(1);

    expect(readCount).toBeLessThan(300);
  });

  test('a score search also gives the free distance', () => {
    const search = new ScoreSearch(points, XCONTEST_RULES);

    search.runIterations(Infinity);

    expect(search.getFreeDistance().distanceM).toBeCloseTo(32_000, -1);
  });
});
