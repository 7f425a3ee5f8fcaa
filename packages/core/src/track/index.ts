export { analyzeFlight, measureTrack, type FlightStats } from './analyzeFlight';
export { detectFlights, MIN_FLIGHT_DURATION_MS, type DetectedFlight } from './detectFlights';
export { filterTrack, TrackFilter } from './filterTrack';
export { FlightDetector, type FlightState } from './flightDetector';
export { decodeThumbnail, encodeThumbnail } from './thumbnail';
export { getTrackDurationMs, sliceTrack } from './timeRange';
export type { TimeRange, TrackPoint } from './trackPoint';
export { getTrackSeries, type TrackSeries } from './trackSeries';
