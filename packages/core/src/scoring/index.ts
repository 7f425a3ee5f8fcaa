export { findFreeDistance, FreeDistanceSearch } from './freeDistanceSearch';
export type { FreeDistance, TriangleClosing, XcScore } from './results';
export { ROUTE_TYPES, XCONTEST_RULES, type RouteType, type ScoringRules } from './rules';
export { ScoreSearch, scoreTrack } from './scoreSearch';
export { RunningScorer, type RunningScore } from './runningScorer';
export type { TriangleProgress } from './triangleTracker';
