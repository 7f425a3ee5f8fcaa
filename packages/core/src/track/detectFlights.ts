import { MINUTE_MS } from '../time';
import { FlightDetector } from './flightDetector';
import type { TimeRange, TrackPoint } from './trackPoint';

export interface DetectedFlight extends TimeRange {
  /** False for a hike, a drive, or a track with no takeoff. */
  isLikelyFlight: boolean;
}

export const MIN_FLIGHT_DURATION_MS = MINUTE_MS;

/** Returns each takeoff-to-landing segment, marked as likely if it has flight evidence. */
function findSegments(points: TrackPoint[]): DetectedFlight[] {
  const detector = new FlightDetector();
  const segments: DetectedFlight[] = [];
  let segment: DetectedFlight | undefined;
  for (const point of points) {
    const state = detector.addPoint(point);
    if (state.status === 'ground') {
      continue;
    }
    if (segment?.startMs !== state.takeoff.timeMs) {
      segment = { startMs: state.takeoff.timeMs, endMs: point.timeMs, isLikelyFlight: false };
      segments.push(segment);
    }
    segment.endMs = state.status === 'landed' ? state.landing.timeMs : point.timeMs;
    segment.isLikelyFlight = detector.hasFlightEvidence;
  }
  if (segment) {
    segment.endMs = detector.findFinalLanding()?.timeMs ?? segment.endMs;
  }
  return segments;
}

/**
 * Returns the segments of a filtered track in time order. A track with no takeoff is returned
 * whole, as an unlikely flight, so the result is empty only if points is.
 */
export function detectFlights(points: TrackPoint[]): DetectedFlight[] {
  if (points.length === 0) {
    return [];
  }
  const segments = findSegments(points).filter(
    ({ startMs, endMs, isLikelyFlight }) =>
      isLikelyFlight || endMs - startMs >= MIN_FLIGHT_DURATION_MS,
  );
  if (segments.length === 0) {
    const endMs = points[points.length - 1].timeMs;
    return [{ startMs: points[0].timeMs, endMs, isLikelyFlight: false }];
  }
  if (segments.some((segment) => segment.isLikelyFlight)) {
    return segments;
  }
  // A cruising paramotor looks like a drive, so evidence can only rank the segments of a track.
  return segments.map((segment) => ({ ...segment, isLikelyFlight: true }));
}
