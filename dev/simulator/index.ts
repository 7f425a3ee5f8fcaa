export type { FlightProfile } from './profiles';
export { createRandom } from './random';
export { simulateFlight, type SimulationOptions } from './simulateFlight';
export { createStraightTrack, createTrackFromLegs } from './straightTrack';
