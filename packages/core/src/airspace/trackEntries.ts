import { getGreatCircleDistanceM } from '../geo';
import { interpolateNumber } from '../math';
import { MINUTE_MS } from '../time';
import type { TimeRange, TrackPoint } from '../track';
import { isPressureAltitudeReliable } from '../track/pressureAltitude';
import { canBeActive, type Airspace, type AirspaceBounds } from './airspace';
import type { AirspaceIndex } from './airspaceIndex';
import { getContainment, HORIZONTAL_MARGIN_M, type HorizontalPosition } from './containment';
import { crossesAntimeridian, getEnclosingBounds, interpolatePosition } from './planar';
import {
  canReachVertically,
  getVerticalPosition,
  requiresTerrain,
  type TerrainLookup,
} from './vertical';

/** In order of increasing evidence. */
const CERTAINTIES = ['unknownTerrain', 'withinMargin', 'certain'] as const;

/** The time range covers every fix that was inside or possibly inside. */
export interface AirspaceEntry extends TimeRange {
  airspace: Airspace;
  /** The strongest evidence among the fixes. */
  certainty: (typeof CERTAINTIES)[number];
  /** From the first to the last fix that was inside by more than every margin. */
  certainRange?: TimeRange;
}

interface TrackCheckOptions {
  getTerrainM?: TerrainLookup;
  /** Awaited at intervals, so that a long track does not freeze the screen. */
  yieldControl?: () => Promise<void>;
}

// Most batches are far from any boundary, so that one polygon test serves all of their fixes.
const BATCH_FIX_COUNT = 64;
const FIX_COUNT_PER_YIELD = 16 * BATCH_FIX_COUNT;
// Circling over a boundary is one entry, not one per circle.
const MAX_ENTRY_GAP_MS = MINUTE_MS;
// Across a longer gap in the recording, the path is unknown.
const MAX_INTERPOLATED_DISTANCE_M = 500;
const INTERIOR: HorizontalPosition = { isInside: true, isNearBoundary: false };

function interpolateFix(from: TrackPoint, to: TrackPoint, fraction: number): TrackPoint {
  return {
    ...interpolatePosition(from, to, fraction),
    timeMs: Math.round(interpolateNumber(from.timeMs, to.timeMs, fraction)),
    gpsAltM: interpolateNumber(from.gpsAltM, to.gpsAltM, fraction),
    baroAltM:
      from.baroAltM === undefined || to.baroAltM === undefined
        ? undefined
        : interpolateNumber(from.baroAltM, to.baroAltM, fraction),
  };
}

/** Adds fixes until their margins overlap, so that no thin airspace fits between two of them. */
function densifyTrack(points: readonly TrackPoint[]): TrackPoint[] {
  const fixes = points.slice(0, 1);
  for (let endIndex = 1; endIndex < points.length; endIndex++) {
    const from = points[endIndex - 1];
    const to = points[endIndex];
    const distanceM = getGreatCircleDistanceM(from, to);
    if (distanceM <= MAX_INTERPOLATED_DISTANCE_M && !crossesAntimeridian(from, to)) {
      const stepCount = Math.ceil(distanceM / (2 * HORIZONTAL_MARGIN_M));
      for (let stepIndex = 1; stepIndex < stepCount; stepIndex++) {
        fixes.push(interpolateFix(from, to, stepIndex / stepCount));
      }
    }
    fixes.push(to);
  }
  return fixes;
}

/** A stuck sensor would hide an entry, or report a false one as certain. */
function removeUnreliablePressure(points: TrackPoint[]): TrackPoint[] {
  return points.length === 0 || isPressureAltitudeReliable(points)
    ? points
    : points.map((point) => ({ ...point, baroAltM: undefined }));
}

/** Returns the entries of a filtered track into airspace that can have been active, in time order. */
export async function findTrackEntries(
  index: AirspaceIndex,
  points: TrackPoint[],
  { getTerrainM, yieldControl }: TrackCheckOptions = {},
): Promise<AirspaceEntry[]> {
  const entries: AirspaceEntry[] = [];
  const latestEntries = new Map<Airspace, AirspaceEntry>();

  function recordFix(
    airspace: Airspace,
    timeMs: number,
    certainty: AirspaceEntry['certainty'],
  ): void {
    let entry = latestEntries.get(airspace);
    if (!entry || timeMs - entry.endMs > MAX_ENTRY_GAP_MS) {
      entry = { airspace, startMs: timeMs, endMs: timeMs, certainty };
      entries.push(entry);
      latestEntries.set(airspace, entry);
    }
    entry.endMs = timeMs;
    if (CERTAINTIES.indexOf(certainty) > CERTAINTIES.indexOf(entry.certainty)) {
      entry.certainty = certainty;
    }
    if (certainty === 'certain') {
      entry.certainRange = { startMs: entry.certainRange?.startMs ?? timeMs, endMs: timeMs };
    }
  }

  function checkBatch(airspace: Airspace, fixes: TrackPoint[], bounds: AirspaceBounds): void {
    const polygon = index.getPolygon(airspace);
    const canIntersectBoundary = polygon.canIntersectBoundary(bounds);
    if (!canIntersectBoundary && !polygon.containsPosition(fixes[0])) {
      return;
    }
    const getRequiredTerrainM = requiresTerrain(airspace) ? getTerrainM : undefined;
    for (const fix of fixes) {
      const vertical = getVerticalPosition(airspace, fix, getRequiredTerrainM?.(fix));
      if (!canReachVertically(vertical) || !canBeActive(airspace, fix.timeMs)) {
        continue;
      }
      const horizontal = canIntersectBoundary
        ? {
            isInside: polygon.containsPosition(fix),
            isNearBoundary: polygon.isNearBoundary(fix, HORIZONTAL_MARGIN_M),
          }
        : INTERIOR;
      const containment = getContainment(horizontal, vertical);
      if (containment === 'inside') {
        recordFix(airspace, fix.timeMs, 'certain');
      } else if (containment === 'possiblyInside') {
        const isTerrainUnknown = vertical.relation === 'unknownTerrain';
        recordFix(airspace, fix.timeMs, isTerrainUnknown ? 'unknownTerrain' : 'withinMargin');
      }
    }
  }

  const track = densifyTrack(removeUnreliablePressure(points));
  for (let startIndex = 0; startIndex < track.length; startIndex += BATCH_FIX_COUNT) {
    if (startIndex % FIX_COUNT_PER_YIELD === 0) {
      await yieldControl?.();
    }
    const fixes = track.slice(startIndex, startIndex + BATCH_FIX_COUNT);
    const bounds = getEnclosingBounds(fixes, HORIZONTAL_MARGIN_M);
    for (const airspace of index.findInBounds(bounds)) {
      checkBatch(airspace, fixes, bounds);
    }
  }
  return entries.sort((first, second) => first.startMs - second.startMs);
}
