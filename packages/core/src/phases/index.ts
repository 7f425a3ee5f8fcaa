export * from './detectPhases';
export type { IndexRange } from './detectThermals';
