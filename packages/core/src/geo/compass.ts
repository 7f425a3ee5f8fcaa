import { normalizeBearingDeg } from './coordinates';

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const SECTOR_WIDTH_DEG = 360 / COMPASS_POINTS.length;

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const sectorIndex = Math.round(normalizeBearingDeg(bearingDeg) / SECTOR_WIDTH_DEG);
  return COMPASS_POINTS[sectorIndex % COMPASS_POINTS.length];
}
