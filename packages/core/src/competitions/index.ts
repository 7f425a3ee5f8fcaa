export * from './evaluateFlights';
export * from './scoringMethods';
