import type { RefObject } from 'react';

import type { MapBounds, MapContent } from './mapView';

/** A track as columns with the same indices. Longitudes continue past 180 degrees. */
export interface ReplayTrack {
  timesMs: number[];
  lats: number[];
  lons: number[];
  altitudesM: number[];
  speedsKmh: number[];
  climbRatesMps: number[];
}

export interface ReplayFlight {
  id: string;
  pilotName: string;
  color: string;
  track: ReplayTrack;
}

/** A replay's clock: it read timeMs at wallClockMs, and runs rate times as fast until endMs. */
export interface Playback {
  timeMs: number;
  wallClockMs: number;
  /** 0 while paused. */
  rate: number;
  endMs: number;
}

/** The large and the frequent updates, which as props would be serialized on every render. */
export interface TerrainViewHandle {
  /** The first flight is coloured by climb, and is the one that the camera follows. */
  setFlights(flights: ReplayFlight[]): void;
  /** Plays, pauses and seeks. wallClockMs is a value of Date.now(). */
  setPlayback(playback: Playback): void;
}

/** A 3D map that fills its parent. Its props cross into a web view, so they are JSON or functions. */
export interface TerrainViewProps extends MapContent {
  ref: RefObject<TerrainViewHandle | null>;
  /** The area shown at first, and whenever the camera stops following. */
  bounds: MapBounds;
  isFollowing: boolean;
  /** Called when ref can be used, and again if the system restarts the web view, which empties it. */
  onReady: () => void;
  /** Called instead of onReady if the phone cannot start WebGL. */
  onRendererError: () => void;
}
