import {
  formatAltitude,
  formatDistance,
  formatDuration,
  formatNumber,
  formatSpeed,
  formatVario,
  METRIC_UNITS,
} from '@flight-logger/core';

import type { FileReport, FlightReport } from './analyzeFile';

const LABEL_WIDTH = 16;

function formatFlightLines(flight: FlightReport): string[] {
  const { routeType, distanceM, score } = flight.xcScore;
  const routeName = routeType.replaceAll('_', ' ').replace('fai', 'FAI');
  const rows = [
    ['Total distance', formatDistance(flight.distanceM, METRIC_UNITS).text],
    ['Free distance', formatDistance(flight.freeDistanceM, METRIC_UNITS).text],
    ['Max altitude', formatAltitude(flight.maxAltM, METRIC_UNITS).text],
    ['Altitude gain', formatAltitude(flight.gainM, METRIC_UNITS).text],
    ['Max speed', formatSpeed(flight.maxSpeedKmh, METRIC_UNITS).text],
    ['Average speed', formatSpeed(flight.avgSpeedKmh, METRIC_UNITS).text],
    ['Max climb', formatVario(flight.maxClimbMs, METRIC_UNITS).text],
    ['Max sink', formatVario(flight.maxSinkMs, METRIC_UNITS).text],
    ['XContest route', `${routeName}, ${formatDistance(distanceM, METRIC_UNITS).text}`],
    ['XContest score', `${formatNumber(score, 2)} points`],
  ];
  const title = flight.isLikelyFlight ? 'Flight' : 'Probably not a flight';
  return [
    `  ${title}: ${flight.startAt} to ${flight.endAt} (${formatDuration(flight.durationMs)})`,
    ...rows.map(([label, value]) => `    ${label.padEnd(LABEL_WIDTH)}${value}`),
  ];
}

export function formatFileReport({ file, warnings, flights }: FileReport): string {
  const warningLines = warnings.map(
    ({ recordCount, lineNumber }) =>
      `  Bad records skipped: ${recordCount}, the first at line ${lineNumber}`,
  );
  return [file, ...warningLines, ...flights.flatMap(formatFlightLines)].join('\n');
}
