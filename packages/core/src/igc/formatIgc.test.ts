import fc from 'fast-check';
import IgcParser from 'igc-parser';
import { expect, test } from 'vitest';

import { formatIgc, formatIgcFix, parseIgc, roundToIgcPrecision } from '.';
import { createStraightTrack } from '../../../../dev/simulator';

const POINT = {
  timeMs: Date.parse('2026-05-02T13:04:10.900Z'),
  lat: 45.85001,
  lon: 6.225005,
  gpsAltM: 2140.4,
};
const TRACK = createStraightTrack({
  startMs: Date.parse('2026-05-02T23:59:30Z'),
  durationMs: 60_000,
  speedKmh: 36,
});

test.each([
  [{}, 'B1304104551000N00613500EA000000214063\r\n'],
  [{ lat: -0.5, lon: -179.5 }, 'B1304100030000S17930000WA000000214000\r\n'],
  [{ lat: 45.99999999 }, 'B1304104600000N00613500EA000000214003\r\n'],
  [{ baroAltM: -12, gpsAltM: -0.2 }, 'B1304104551000N00613500EA-00120000063\r\n'],
])('formats a fix with %j', (fields, expectedRecord) => {
  expect(formatIgcFix({ ...POINT, ...fields })).toBe(expectedRecord);
});

test('writes a file that igc-parser reads in strict mode', () => {
  const { fixes } = IgcParser.parse(formatIgc(TRACK), { lenient: false });

  expect(fixes.map((fix) => fix.timestamp)).toEqual(TRACK.map((point) => point.timeMs));
});

test('reads back exactly the points of roundToIgcPrecision', () => {
  expect(parseIgc(formatIgc(TRACK)).points).toEqual(TRACK.map(roundToIgcPrecision));
});

test('keeps any position to a millionth of a degree', () => {
  const createAngle = (maxDeg) => fc.double({ min: -maxDeg, max: maxDeg, noNaN: true });

  const property = fc.property(createAngle(90), createAngle(180), (lat, lon) => {
    const rounded = roundToIgcPrecision({ ...POINT, lat, lon });
    return Math.abs(rounded.lat - lat) < 1e-6 && Math.abs(rounded.lon - lon) < 1e-6;
  });

  fc.assert(property, { seed: 1 });
});

test('keeps every other fix when a line is cut at any byte and the file is appended to', () => {
  const [before, after] = [TRACK.slice(0, 30), TRACK.slice(31)];
  const cutRecord = formatIgcFix(TRACK[30]);

  for (let length = 0; length < cutRecord.length; length++) {
    const cutText = formatIgc(before) + cutRecord.slice(0, length);
    const { points } = parseIgc(`${cutText}\r\n${after.map(formatIgcFix).join('')}`);

    expect(points.filter((point) => point.timeMs !== TRACK[30].timeMs)).toEqual(
      [...before, ...after].map(roundToIgcPrecision),
    );
  }
});

test('rejects an empty track, which has no date', () => {
  expect(() => formatIgc([])).toThrow(RangeError);
});
