export * from './durations';
export * from './localTime';
