import type { MapSource } from '../../services/mapView';
import { createTrackSource } from '../maps/trackSource';
import type { TrailPoint } from '../recording/recording';

export function createTrailSource(trail: TrailPoint[]): MapSource {
  const climbRatesMps = trail.map(({ varioMps }) => varioMps);
  return createTrackSource(trail, climbRatesMps);
}
