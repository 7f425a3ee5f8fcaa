import { describe, expect, test } from 'vitest';

import { createStraightTrack } from '../../../../dev/simulator';
import { filterTrack, TrackFilter } from './filterTrack';

const TRACK = createStraightTrack({ durationMs: 200_000, speedKmh: 36, climbMps: 1 });
const BARO_TRACK = TRACK.map((point) => ({ ...point, baroAltM: point.gpsAltM - 100 }));

function overridePoints(points, startIndex, endIndex, fields) {
  return points.map((point, index) =>
    index >= startIndex && index < endIndex ? { ...point, ...fields } : point,
  );
}

describe('positions', () => {
  test('keeps a clean track unchanged', () => {
    expect(filterTrack(TRACK)).toEqual(TRACK);
  });

  test.each([
    ['a bad first fix', 0, 1],
    ['a single jump', 100, 101],
    ['a burst of 20 bad fixes', 100, 120],
    ['a bad last fix', 200, 201],
  ])('drops %s and nothing else', (_, startIndex, endIndex) => {
    const points = overridePoints(TRACK, startIndex, endIndex, { lon: 7 });

    expect(filterTrack(points)).toEqual(TRACK.toSpliced(startIndex, endIndex - startIndex));
  });

  test('re-anchors on the true track after a stale start position', () => {
    const points = overridePoints(TRACK, 0, 50, { lon: 7 });

    expect(filterTrack(points).slice(50)).toEqual(TRACK.slice(50));
  });

  test('drops fixes that repeat or go back in time', () => {
    expect(filterTrack(TRACK.toSpliced(50, 0, TRACK[49], TRACK[10]))).toEqual(TRACK);
  });

  test('releases each fix at once after the first three', () => {
    const filter = new TrackFilter();

    const releasedCounts = TRACK.slice(0, 5).map((point) => filter.addPoint(point).length);

    expect(releasedCounts).toEqual([0, 0, 3, 1, 1]);
  });
});

describe('altitudes', () => {
  test('holds the altitude through a spike', () => {
    const points = filterTrack(overridePoints(TRACK, 100, 102, { gpsAltM: 5000 }));

    expect(points.slice(99, 103).map((point) => point.gpsAltM)).toEqual([1049, 1049, 1049, 1052]);
  });

  test('follows a correction that lasts', () => {
    const points = filterTrack(overridePoints(TRACK, 0, 10, { gpsAltM: 9000 }));

    expect(points[40].gpsAltM).toBe(990);
  });

  test('bridges a dropout with the change in pressure altitude', () => {
    expect(filterTrack(overridePoints(BARO_TRACK, 50, 150, { gpsAltM: 0 }))).toEqual(BARO_TRACK);
  });

  test('uses pressure altitude when there is no GPS altitude at all', () => {
    const points = filterTrack(overridePoints(BARO_TRACK, 0, Infinity, { gpsAltM: 0 }));

    expect(points[100].gpsAltM).toBe(950);
  });

  test('keeps an altitude of 0 near sea level', () => {
    const points = TRACK.map((point) => ({ ...point, gpsAltM: point.gpsAltM - 960 }));

    expect(filterTrack(points)).toEqual(points);
  });
});
