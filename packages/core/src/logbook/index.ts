export * from './flightSummary';
export * from './flightTimes';
