import { getGreatCircleDistanceM } from '../geo';
import { getGlideRatio } from '../instruments/glideRatio';
import { MAX_SAMPLE_GAP_MS } from '../instruments/sampleAge';
import type { Wind } from '../instruments/windFit';
import { SECOND_MS } from '../time';
import type { TimeRange, TrackPoint } from '../track';
import { detectThermals, type IndexRange } from './detectThermals';

// A longer gap in the fixes could hide a thermal.
const MAX_GLIDE_GAP_MS = 60_000;

/** Consecutive phases share the fix at their boundary. */
export interface FlightPhase extends TimeRange, IndexRange {
  kind: 'thermal' | 'glide';
  /** Negative for a loss of altitude. */
  gainM: number;
  averageClimbMps: number;
  /** Along the track. */
  distanceM: number;
  /** Undefined for a thermal, and for a glide that is level, climbs or has a gap in its fixes. */
  glideRatio: number | undefined;
  /** Measured in a thermal. A glide has the wind of the thermal before it, or else after it. */
  wind: Wind | undefined;
}

export interface FlightPhases {
  /** In time order, from the first fix to the last; empty if fixes are too sparse to show circles. */
  phases: FlightPhase[];
  /** Fractions of the flight's duration. */
  thermalTimeShare: number;
  glideTimeShare: number;
}

type PhaseOutline = Pick<FlightPhase, 'kind' | 'startIndex' | 'endIndex' | 'wind'>;

function createPhase(points: readonly TrackPoint[], outline: PhaseOutline): FlightPhase {
  const start = points[outline.startIndex];
  const end = points[outline.endIndex];
  const gainM = end.gpsAltM - start.gpsAltM;
  let distanceM = 0;
  let hasGap = false;
  for (let index = outline.startIndex; index < outline.endIndex; index++) {
    distanceM += getGreatCircleDistanceM(points[index], points[index + 1]);
    hasGap ||= points[index + 1].timeMs - points[index].timeMs > MAX_GLIDE_GAP_MS;
  }
  return {
    ...outline,
    startMs: start.timeMs,
    endMs: end.timeMs,
    gainM,
    averageClimbMps: (gainM * SECOND_MS) / (end.timeMs - start.timeMs),
    distanceM,
    glideRatio: hasGap ? undefined : getGlideRatio(distanceM, -gainM),
  };
}

function getTimeShare(phases: readonly FlightPhase[], kind: FlightPhase['kind']): number {
  let totalMs = 0;
  let matchingMs = 0;
  for (const phase of phases) {
    const durationMs = phase.endMs - phase.startMs;
    totalMs += durationMs;
    matchingMs += phase.kind === kind ? durationMs : 0;
  }
  return totalMs === 0 ? 0 : matchingMs / totalMs;
}

function hasDenseFixes(points: readonly TrackPoint[]): boolean {
  let shortIntervalCount = 0;
  for (let index = 1; index < points.length; index++) {
    if (points[index].timeMs - points[index - 1].timeMs <= MAX_SAMPLE_GAP_MS) {
      shortIntervalCount++;
    }
  }
  return shortIntervalCount > points.length / 2;
}

/** Splits a filtered track, from takeoff to landing, into thermals and the glides between them. */
export function detectPhases(points: readonly TrackPoint[]): FlightPhases {
  if (!hasDenseFixes(points)) {
    return { phases: [], thermalTimeShare: 0, glideTimeShare: 0 };
  }
  const outlines: PhaseOutline[] = [];
  let startIndex = 0;
  let wind: Wind | undefined;
  for (const thermal of detectThermals(points)) {
    outlines.push(
      { kind: 'glide', startIndex, endIndex: thermal.startIndex, wind: wind ?? thermal.wind },
      { kind: 'thermal', ...thermal },
    );
    startIndex = thermal.endIndex;
    wind = thermal.wind;
  }
  outlines.push({ kind: 'glide', startIndex, endIndex: points.length - 1, wind });
  const phases = outlines
    .filter((outline) => points[outline.endIndex].timeMs > points[outline.startIndex].timeMs)
    .map((outline) => createPhase(points, outline));
  return {
    phases,
    thermalTimeShare: getTimeShare(phases, 'thermal'),
    glideTimeShare: getTimeShare(phases, 'glide'),
  };
}
