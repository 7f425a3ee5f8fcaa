export { airspaceSchema, canBeActive, getAirspaceRing } from './airspace';
export type { Airspace, AirspaceActivation, AirspaceBounds, AirspaceLimit } from './airspace';
export * from './airspaceIndex';
export * from './airspaceMonitor';
export * from './categories';
export { HORIZONTAL_MARGIN_M, type AirspaceContainment } from './containment';
export * from './dataEdge';
export { formatAirspaceLimit } from './formatLimit';
export { OpenAirParseError, type OpenAirWarning } from './openair/errors';
export * from './openair/parseOpenAir';
export { getCellBounds, getEnclosingBounds, hasBoundsOverlap } from './planar';
export * from './routeCrossings';
export * from './trackEntries';
export {
  compareAirspaceFloors,
  isSurfaceLimit,
  requiresTerrain,
  VERTICAL_MARGINS_M,
  type TerrainLookup,
  type VerticalPosition,
} from './vertical';
export type { AirspaceWarningLevel } from './warningState';
