import { expect, test } from 'vitest';

import { getReplayTimeMs, sampleTrack } from './playback';
import { createReplayTrack } from './replayFlight';

const TRACK = {
  timesMs: [1000, 2000, 6000],
  lats: [45, 46, 48],
  lons: [6, 7, 9],
  altitudesM: [1000, 1100, 1500],
  speedsKmh: [30, 30, 50],
  climbRatesMps: [1, 2, -2],
};

test.each([
  [0, 10_000],
  [1, 12_000],
  [50, 110_000],
  [100, 150_000],
])('2 s at rate %i move a replay of 150 s from 10 s to %i ms', (rate, expectedMs) => {
  expect(getReplayTimeMs({ timeMs: 10_000, wallClockMs: 500, rate, endMs: 150_000 }, 2500)).toBe(
    expectedMs,
  );
});

test('interpolates between unevenly spaced fixes', () => {
  expect(sampleTrack(TRACK, 3000)).toEqual({
    lat: 46.5,
    lon: 7.5,
    altitudeM: 1200,
    speedKmh: 35,
    climbMps: 1,
  });
});

test('a pilot stands at the takeoff before the flight', () => {
  expect(sampleTrack(TRACK, 0)).toEqual({
    lat: 45,
    lon: 6,
    altitudeM: 1000,
    speedKmh: 0,
    climbMps: 0,
  });
});

test('a pilot stands at the landing after the flight', () => {
  expect(sampleTrack(TRACK, 9000)).toEqual({
    lat: 48,
    lon: 9,
    altitudeM: 1500,
    speedKmh: 0,
    climbMps: 0,
  });
});

test('interpolates the short way across the antimeridian', () => {
  const track = createReplayTrack([
    { timeMs: 0, lat: 0, lon: 179.75, gpsAltM: 1000 },
    { timeMs: 3_600_000, lat: 0, lon: -179.75, gpsAltM: 1000 },
  ]);

  expect(sampleTrack(track, 1_800_000).lon).toBe(180);
});
