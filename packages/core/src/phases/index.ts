export * from './detectPhases';
