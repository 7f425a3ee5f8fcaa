import { readFile, stat } from 'node:fs/promises';

import {
  analyzeFlight,
  detectFlights,
  filterTrack,
  formatInstant,
  parseIgc,
  scoreTrack,
  sliceTrack,
  validateIgcSize,
  XCONTEST_RULES,
  type DetectedFlight,
  type FlightStats,
  type IgcHeader,
  type IgcWarning,
  type TrackPoint,
  type XcScore,
} from '@flight-logger/core';

export interface FlightReport extends FlightStats {
  startAt: string;
  endAt: string;
  durationMs: number;
  isLikelyFlight: boolean;
  xcScore: XcScore;
}

export interface FileReport {
  file: string;
  header: IgcHeader;
  fixCount: number;
  warnings: IgcWarning[];
  flights: FlightReport[];
}

function createFlightReport(points: TrackPoint[], flight: DetectedFlight): FlightReport {
  return {
    startAt: formatInstant(flight.startMs),
    endAt: formatInstant(flight.endMs),
    durationMs: flight.endMs - flight.startMs,
    isLikelyFlight: flight.isLikelyFlight,
    ...analyzeFlight(points, flight),
    xcScore: scoreTrack(sliceTrack(points, flight), XCONTEST_RULES),
  };
}

export async function analyzeFile(filePath: string): Promise<FileReport> {
  const fileStats = await stat(filePath);
  if (!fileStats.isFile()) {
    throw new Error('Expected a regular file');
  }
  validateIgcSize(fileStats.size);

  const { header, points, warnings } = parseIgc(await readFile(filePath, 'utf8'));
  const filteredPoints = filterTrack(points);
  if (filteredPoints.length === 0) {
    throw new Error('Every fix is an implausible jump from the previous one');
  }
  const flights = detectFlights(filteredPoints).map((flight) =>
    createFlightReport(filteredPoints, flight),
  );
  return { file: filePath, header, fixCount: points.length, warnings, flights };
}
