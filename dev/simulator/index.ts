export type { FlightProfile } from './profiles';
export { createRandom, type Random } from './random';
export { simulateFlight, type SimulatedFlight, type SimulationOptions } from './simulateFlight';
export { createStraightTrack, createTrackFromLegs } from './straightTrack';
