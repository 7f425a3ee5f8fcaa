import type { Flight, SharedFlight } from '@flight-logger/contract';
import { getTrackSeries, type LatLon, type TimeRange, type TrackPoint } from '@flight-logger/core';

import type { MapBounds } from '../../services/mapView';
import type { ReplayFlight, ReplayTrack } from '../../services/terrainView';
import { getBounds, getLineCoordinates } from '../maps/geometry';

const MAIN_PILOT_COLOR = '#10202f';

export function createReplayTrack(points: TrackPoint[]): ReplayTrack {
  return {
    timesMs: points.map((point) => point.timeMs),
    lats: points.map((point) => point.lat),
    lons: getLineCoordinates(points).map(([lon]) => lon),
    ...getTrackSeries(points),
  };
}

export function getPilotName(flight: Flight | SharedFlight): string {
  return 'pilotName' in flight ? flight.pilotName || 'Pilot' : 'You';
}

/** points must not be empty. */
export function createReplayFlight(
  flight: Flight | SharedFlight,
  points: TrackPoint[],
): ReplayFlight {
  return {
    id: flight.id,
    pilotName: getPilotName(flight),
    color: MAIN_PILOT_COLOR,
    track: createReplayTrack(points),
  };
}

export function getPositions({ lats, lons }: ReplayTrack): LatLon[] {
  return lats.map((lat, index) => ({ lat, lon: lons[index] }));
}

export function getReplayBounds(flights: ReplayFlight[]): MapBounds {
  return getBounds(flights.flatMap(({ track }) => getPositions(track)));
}

/** Returns the time from the first takeoff to the last landing. */
export function getReplayRange(flights: ReplayFlight[]): TimeRange {
  return {
    startMs: Math.min(...flights.map(({ track }) => track.timesMs[0])),
    endMs: Math.max(...flights.map(({ track }) => track.timesMs[track.timesMs.length - 1])),
  };
}
