import { describe, expect, test } from 'vitest';

import { createTrackFromLegs, simulateFlight } from '../../../../dev/simulator';
import { HOUR_MS, MINUTE_MS } from '../time';
import { detectFlights } from './detectFlights';

const MOTIONS = {
  stand: { speedKmh: 0 },
  walk: { speedKmh: 5 },
  hike: { speedKmh: 4, climbMps: 0.25 },
  drive: { speedKmh: 60 },
  cableCar: { speedKmh: 20, climbMps: 2 },
  cruise: { speedKmh: 15 },
  glide: { speedKmh: 36, climbMps: -1.2 },
  riseInWind: { speedKmh: 0, climbMps: 0.6 },
};

function createTrack(...legs) {
  return createTrackFromLegs(
    legs.map(([motion, minutes]) => ({ ...MOTIONS[motion], durationMs: minutes * MINUTE_MS })),
  );
}

/** Returns each segment as [start minute, end minute, isLikelyFlight]. */
function detectSegments(points) {
  const getMinute = (timeMs) => Math.round((timeMs - points[0].timeMs) / MINUTE_MS);
  return detectFlights(points).map(({ startMs, endMs, isLikelyFlight }) => [
    getMinute(startMs),
    getMinute(endMs),
    isLikelyFlight,
  ]);
}

function insertGap(points, gapIndex, gapMs) {
  return points.map((point, index) =>
    index < gapIndex ? point : { ...point, timeMs: point.timeMs + gapMs },
  );
}

describe('takeoff', () => {
  test('is detected from altitude alone', () => {
    expect(detectSegments(createTrack(['stand', 5], ['riseInWind', 5]))).toEqual([[5, 10, true]]);
  });

  test('is not triggered by the hike to launch', () => {
    expect(detectSegments(createTrack(['hike', 30], ['glide', 5]))).toEqual([[30, 35, true]]);
  });

  test('is not backdated across a time with the recorder off', () => {
    const [homePoint, ...flightPoints] = insertGap(createTrack(['glide', 5]), 1, HOUR_MS);

    expect(detectSegments([{ ...homePoint, lon: 7 }, ...flightPoints])).toEqual([[60, 65, true]]);
  });

  test('is not triggered by GPS altitude drift that pressure contradicts', () => {
    const points = createTrack(['riseInWind', 5]).map((point) => ({ ...point, baroAltM: 900 }));

    expect(detectSegments(points)).toEqual([[0, 5, false]]);
  });
});

describe('landing', () => {
  test.each([
    ['stands still', [['stand', 2]]],
    [
      'walks, then stands',
      [
        ['walk', 3],
        ['stand', 2],
      ],
    ],
    ['never stops walking', [['walk', 10]]],
    ['switches the recorder off while walking', [['walk', 3]]],
  ])('is backdated to touchdown when the pilot %s', (_, groundLegs) => {
    expect(detectSegments(createTrack(['glide', 5], ...groundLegs))).toEqual([[0, 5, true]]);
  });

  test.each([undefined, 900])('is not triggered in strong wind with baroAltM %s', (baroAltM) => {
    const points = createTrack(['glide', 5], ['riseInWind', 10], ['glide', 5]);

    expect(detectSegments(points.map((point) => ({ ...point, baroAltM })))).toEqual([
      [0, 20, true],
    ]);
  });

  test('is detected from pressure while GPS altitude drifts', () => {
    const points = createTrack(['glide', 5], ['stand', 5]).map((point, index) => ({
      ...point,
      baroAltM: point.gpsAltM,
      gpsAltM: point.gpsAltM - 0.3 * index,
    }));

    expect(detectSegments(points)).toEqual([[0, 5, true]]);
  });

  test('is not triggered by a gap in the fixes', () => {
    const points = insertGap(createTrack(['glide', 10]), 300, HOUR_MS);

    expect(detectSegments(points)).toEqual([[0, 70, true]]);
  });

  test('precedes an overnight gap', () => {
    const points = insertGap(createTrack(['glide', 10]), 300, 10 * HOUR_MS);

    expect(detectSegments(points)).toEqual([
      [0, 5, true],
      [605, 610, true],
    ]);
  });
});

describe('segments', () => {
  test('separates two flights', () => {
    const points = createTrack(['glide', 5], ['stand', 10], ['glide', 5]);

    expect(detectSegments(points)).toEqual([
      [0, 5, true],
      [15, 20, true],
    ]);
  });

  test('marks the drive home as unlikely', () => {
    const points = createTrack(['glide', 5], ['stand', 10], ['drive', 20]);

    expect(detectSegments(points)).toEqual([
      [0, 5, true],
      [15, 35, false],
    ]);
  });

  test('marks the cable car back to launch as unlikely', () => {
    const points = createTrack(['glide', 5], ['stand', 10], ['cableCar', 8]);

    expect(detectSegments(points)).toEqual([
      [0, 5, true],
      [15, 23, false],
    ]);
  });

  test('accepts a level 15 km/h track when no segment has flight evidence', () => {
    expect(detectSegments(createTrack(['cruise', 20]))).toEqual([[0, 20, true]]);
  });

  test('omits an aborted launch run', () => {
    const points = createTrack(['cruise', 0.25], ['stand', 5], ['glide', 5]);

    expect(detectSegments(points)).toEqual([[5, 10, true]]);
  });

  test('offers the whole track when there is no takeoff', () => {
    expect(detectSegments(createTrack(['walk', 10]))).toEqual([[0, 10, false]]);
  });

  test('returns nothing for no points', () => {
    expect(detectFlights([])).toEqual([]);
  });
});

describe.each(['local', 'downwind', 'ridge', 'paramotor', 'winch'])('a %s flight', (profile) => {
  test.each([1, 10, 60])('is found with a fix every %i s', (intervalSeconds) => {
    const { points, truth } = simulateFlight({ seed: intervalSeconds, profile });
    const toleranceMs = (5 + intervalSeconds) * 1000;

    const flights = detectFlights(points.filter((_, index) => index % intervalSeconds === 0));

    expect(flights).toMatchObject([{ isLikelyFlight: true }]);
    expect(Math.abs(flights[0].startMs - truth.takeoffMs)).toBeLessThan(toleranceMs);
    expect(Math.abs(flights[0].endMs - truth.landingMs)).toBeLessThan(toleranceMs);
  });
});
