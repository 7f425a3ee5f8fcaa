import { DEFAULT_FLIGHT_DETAILS, type FlightFields } from '@flight-logger/contract';
import {
  filterTrack,
  formatIgc,
  formatInstant,
  getTimeZone,
  getTrackDurationMs,
  getUtcOffsetMinutes,
  interpolateTrackPoint,
  MIN_FIX_COUNT,
  MIN_FLIGHT_DURATION_MS,
  roundToIgcPrecision,
  SECOND_MS,
  sliceTrack,
  type TrackPoint,
} from '@flight-logger/core';

import { getSha256 } from '../flights/sha256';
import { convertToTrackPoints, TRACK_TIMEOUT_MS } from './fixes';
import { findLastFlight } from './flightState';
import type { StoredFix } from './tables';

/** Cuts a tracker's fixes after each landing, and after each timeout in flight. Omits the rest. */
export function splitCompletedTracks(fixes: StoredFix[], nowMs: number): StoredFix[][] {
  const tracks: StoredFix[][] = [];
  let startIndex = 0;
  let hasFlown = false;
  for (const [index, fix] of fixes.entries()) {
    const nextFix = fixes.at(index + 1);
    const gapMs = (nextFix ? Date.parse(nextFix.t) : nowMs) - Date.parse(fix.t);
    hasFlown ||= fix.state === 'flying';
    if (hasFlown && (fix.state === 'landed' || gapMs >= TRACK_TIMEOUT_MS)) {
      tracks.push(fixes.slice(startIndex, index + 1));
      startIndex = index + 1;
      hasFlown = false;
    }
  }
  return tracks;
}

/**
 * A satellite tracker sends fewer fixes than a track file needs. Points on the straight lines
 * between them change no distance or altitude.
 */
function padTrack(points: TrackPoint[]): TrackPoint[] {
  if (points.length >= MIN_FIX_COUNT) {
    return points;
  }
  const intervalMs = Math.floor(getTrackDurationMs(points) / MIN_FIX_COUNT / SECOND_MS) * SECOND_MS;
  const paddedPoints = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    for (let timeMs = from.timeMs + intervalMs; timeMs < to.timeMs; timeMs += intervalMs) {
      paddedPoints.push(interpolateTrackPoint(from, to, timeMs));
    }
    paddedPoints.push(to);
  }
  return paddedPoints;
}

/** Returns the flight at the end of a completed track, if it has flight evidence. */
export function buildFlight(
  track: StoredFix[],
): { fields: FlightFields; file: Buffer } | undefined {
  // Unless it confirms a touchdown, a landed fix was taken some time after the flight.
  const wholeTrackFlight = findLastFlight(track);
  const range = wholeTrackFlight?.isLanded
    ? wholeTrackFlight
    : findLastFlight(track.at(-1)?.state === 'landed' ? track.slice(0, -1) : track);
  if (!range || range.endMs - range.startMs < MIN_FLIGHT_DURATION_MS) {
    return undefined;
  }
  const points = filterTrack(
    sliceTrack(convertToTrackPoints(track), range).map(roundToIgcPrecision),
  );
  const file = Buffer.from(formatIgc(padTrack(points)));
  const fields: FlightFields = {
    ...DEFAULT_FLIGHT_DETAILS,
    source: 'tracker',
    visibility: 'private',
    trackSha256: getSha256(file),
    startAt: formatInstant(points[0].timeMs),
    endAt: formatInstant(points[points.length - 1].timeMs),
    utcOffsetMinutes: getUtcOffsetMinutes(range.startMs, getTimeZone(points[0])),
  };
  return { fields, file };
}
