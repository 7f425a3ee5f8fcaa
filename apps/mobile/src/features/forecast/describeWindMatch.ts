import { getMatchingPeriods, type CompassPoint, type ForecastHour } from '@flight-logger/core';

/** Speaks of the direction alone: whether the day is flyable is the pilot's judgement. */
export function describeWindMatch(hours: ForecastHour[], windDirs: CompassPoint[]): string {
  if (windDirs.length === 0) {
    return 'No takeoff directions to compare the wind with';
  }
  const periods = getMatchingPeriods(hours, windDirs).map(({ start, end }) =>
    start === end ? `at ${start}` : `from ${start} to ${end}`,
  );
  return periods.length > 0
    ? `Wind direction matches ${periods.join(' and ')}`
    : 'Wind direction does not match';
}
