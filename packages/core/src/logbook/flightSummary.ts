import type { LatLon } from '../geo';
import { ScoreSearch, XCONTEST_RULES, type RouteType, type XcScore } from '../scoring';
import { getLocalDate, getTimeZone, getUtcOffsetMinutes } from '../time';
import { encodeThumbnail, measureTrack, type FlightStats, type TrackPoint } from '../track';

/** A flight's best contest route, with positions in place of fix indices. */
export interface XcRoute {
  routeType: RouteType;
  distanceM: number;
  score: number;
  turnpoints: LatLon[];
  /** The two ends of a triangle's closing gap; empty for a free flight. */
  closingPoints: LatLon[];
}

/** What the logbook derives from a track. A value is null when there is no track to give it. */
export interface FlightSummary extends Record<keyof FlightStats, number | null> {
  /** The date at the takeoff, in its own time zone. */
  localDate: string;
  utcOffsetMinutes: number;
  durationMs: number;
  takeoffLat: number | null;
  takeoffLon: number | null;
  /** See decodeThumbnail. */
  thumbnail: string | null;
  xcRoute: XcRoute | null;
}

interface UntrackedFlight {
  startAt: string;
  endAt: string;
  utcOffsetMinutes: number;
  manualDistanceM: number | null;
}

const COORDINATE_DIGIT_COUNT = 6;

function createXcRoute(points: TrackPoint[], xcScore: XcScore): XcRoute {
  const getPosition = (index: number): LatLon => ({
    lat: Number(points[index].lat.toFixed(COORDINATE_DIGIT_COUNT)),
    lon: Number(points[index].lon.toFixed(COORDINATE_DIGIT_COUNT)),
  });
  const { closing } = xcScore;
  return {
    routeType: xcScore.routeType,
    distanceM: Math.round(xcScore.distanceM),
    score: Number(xcScore.score.toFixed(2)),
    turnpoints: xcScore.turnpointIndices.map(getPosition),
    closingPoints: closing ? [closing.startIndex, closing.endIndex].map(getPosition) : [],
  };
}

export function createFlightSearch(flightPoints: TrackPoint[]): ScoreSearch {
  return new ScoreSearch(flightPoints, XCONTEST_RULES);
}

/**
 * Summarizes the filtered points from takeoff to landing, of which there must be at least one.
 * The phone passes a search that it has already run in steps, to keep its thread responsive.
 */
export function summarizeFlight(
  flightPoints: TrackPoint[],
  search: ScoreSearch = createFlightSearch(flightPoints),
): FlightSummary {
  search.runIterations(Infinity);
  const takeoff = flightPoints[0];
  const utcOffsetMinutes = getUtcOffsetMinutes(takeoff.timeMs, getTimeZone(takeoff));
  return {
    ...measureTrack(flightPoints),
    freeDistanceM: Math.round(search.getFreeDistance().distanceM),
    localDate: getLocalDate(takeoff.timeMs, utcOffsetMinutes),
    utcOffsetMinutes,
    durationMs: flightPoints[flightPoints.length - 1].timeMs - takeoff.timeMs,
    takeoffLat: takeoff.lat,
    takeoffLon: takeoff.lon,
    thumbnail: encodeThumbnail(flightPoints),
    xcRoute: createXcRoute(flightPoints, search.getScore()),
  };
}

/** Summarizes a manual flight, or one whose track is not analysed yet. */
export function summarizeUntrackedFlight(flight: UntrackedFlight): FlightSummary {
  const startMs = Date.parse(flight.startAt);
  return {
    localDate: getLocalDate(startMs, flight.utcOffsetMinutes),
    utcOffsetMinutes: flight.utcOffsetMinutes,
    durationMs: Date.parse(flight.endAt) - startMs,
    freeDistanceM: flight.manualDistanceM,
    distanceM: null,
    maxAltM: null,
    gainM: null,
    maxSpeedKmh: null,
    avgSpeedKmh: null,
    maxClimbMs: null,
    maxSinkMs: null,
    takeoffLat: null,
    takeoffLon: null,
    thumbnail: null,
    xcRoute: null,
  };
}
