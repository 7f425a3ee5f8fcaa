import {
  detectFlights,
  filterTrack,
  FlightDetector,
  formatIgc,
  measureTrack,
  parseIgc,
  roundToIgcPrecision,
  sliceTrack,
} from '@flight-logger/core';
import IgcParser from 'igc-parser';
import { beforeAll, describe, expect, test } from 'vitest';

import { readSampleText } from '../../dev/sampleData';

const TIME_TOLERANCE_MS = 90_000;

function readSample(fileName) {
  return readSampleText(`igc/${fileName}`);
}

/** A reference time is null where its sources disagree. */
function matchesReference(timeMs, referenceAt) {
  return referenceAt === null || Math.abs(timeMs - Date.parse(referenceAt)) <= TIME_TOLERANCE_MS;
}

describe.each(JSON.parse(readSample('expected.json')))('$file', (expected) => {
  const expectedFlights = expected.flights ?? [expected];
  let igcFile;
  let points;
  let flights;

  beforeAll(() => {
    igcFile = parseIgc(readSample(expected.file));
    points = filterTrack(igcFile.points);
    flights = detectFlights(points).filter((flight) => flight.isLikelyFlight);
  });

  test('has the reference date', () => {
    expect(igcFile.header.date).toBe(expected.date);
  });

  test('keeps the usable fixes to within 0.5 %', () => {
    expect(points.length / expected.usableFixCount).toBeCloseTo(1, 2);
  });

  test.each(expectedFlights)('has a flight from $takeoffAt to $landingAt', (expectedFlight) => {
    const flight = flights.find(({ startMs }) =>
      matchesReference(startMs, expectedFlight.takeoffAt),
    );

    expect(flight).toSatisfy(({ endMs }) => matchesReference(endMs, expectedFlight.landingAt));
  });

  if (expected.landingAt !== null) {
    test('has no other likely flight', () => {
      expect(flights).toHaveLength(expectedFlights.length);
    });

    test('has no flight evidence at any fix after the last landing', () => {
      const detector = new FlightDetector();
      const groundPoints = points.filter(({ timeMs }) => timeMs > flights.at(-1).endMs);

      const evidenceByFix = groundPoints.map((point) => {
        detector.addPoint(point);
        return detector.hasFlightEvidence;
      });

      expect(evidenceByFix).not.toContain(true);
    });
  }

  if (expected.aircraft !== 'sailplane') {
    test('has a plausible maximum climb and speed', () => {
      const stats = flights.map((flight) => measureTrack(sliceTrack(points, flight)));

      expect(Math.max(...stats.map(({ maxClimbMs }) => maxClimbMs))).toBeLessThanOrEqual(15);
      expect(Math.max(...stats.map(({ maxSpeedKmh }) => maxSpeedKmh))).toBeLessThanOrEqual(140);
    });
  }

  test('is rewritten as a file that igc-parser reads in strict mode', () => {
    expect(IgcParser.parse(formatIgc(points)).fixes).toHaveLength(points.length);
  });

  test('gives the same flights live as from the recorded file', () => {
    const livePoints = filterTrack(igcFile.points.map(roundToIgcPrecision));
    const importedPoints = filterTrack(parseIgc(formatIgc(igcFile.points)).points);

    expect(detectFlights(livePoints)).toEqual(detectFlights(importedPoints));
  });
});
