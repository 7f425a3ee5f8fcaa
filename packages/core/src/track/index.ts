export type { TimeRange, TrackPoint } from './trackPoint';
