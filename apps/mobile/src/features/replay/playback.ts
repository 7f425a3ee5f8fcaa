import { findPrefixLength, interpolateNumber, type LatLon } from '@flight-logger/core';

import type { Playback, ReplayTrack } from '../../services/terrainView';

interface TrackSample extends LatLon {
  altitudeM: number;
  speedKmh: number;
  climbMps: number;
}

export function getReplayTimeMs(playback: Playback, wallClockMs: number): number {
  const elapsedMs = Math.max(0, wallClockMs - playback.wallClockMs);
  return Math.min(playback.endMs, playback.timeMs + elapsedMs * playback.rate);
}

export function isPlaying(playback: Playback, timeMs: number): boolean {
  return playback.rate > 0 && timeMs < playback.endMs;
}

/** Returns the index of the last fix at or before timeMs, or 0 if there is none. */
export function findFixIndex(timesMs: readonly number[], timeMs: number): number {
  const elapsedFixCount = findPrefixLength(timesMs, (fixTimeMs) => fixTimeMs <= timeMs);
  return Math.max(0, elapsedFixCount - 1);
}

/** Interpolates between fixes. Outside the flight, the pilot stands at the takeoff or the landing. */
export function sampleTrack(track: ReplayTrack, timeMs: number): TrackSample {
  const { timesMs } = track;
  const index = findFixIndex(timesMs, timeMs);
  const nextIndex = Math.min(index + 1, timesMs.length - 1);
  const stepMs = timesMs[nextIndex] - timesMs[index];
  const fraction = stepMs > 0 ? Math.max(0, timeMs - timesMs[index]) / stepMs : 0;
  const isFlying = timeMs >= timesMs[index] && timeMs <= timesMs[nextIndex];
  const interpolateColumn = (column: number[]): number =>
    interpolateNumber(column[index], column[nextIndex], fraction);
  return {
    lat: interpolateColumn(track.lats),
    lon: interpolateColumn(track.lons),
    altitudeM: interpolateColumn(track.altitudesM),
    speedKmh: isFlying ? interpolateColumn(track.speedsKmh) : 0,
    climbMps: isFlying ? interpolateColumn(track.climbRatesMps) : 0,
  };
}
