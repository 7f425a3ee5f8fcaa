export * from './forecast';
export * from './forecastDays';
