import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mutateText } from '../../../../../test/support/mutations';
import { decodeVarioLine } from './decodeVarioLine';

function addChecksum(body) {
  const checksum = [...body].reduce((result, character) => result ^ character.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}`;
}

const NMEA_CASES = [
  [
    'LK8EX1,90000,988,150,12,1075,',
    {
      pressurePa: 90_000,
      pressureAltitudeM: 988,
      varioMps: 1.5,
      temperatureC: 12,
      batteryPercent: 75,
    },
  ],
  ['LK8EX1,999999,1200,9999,99,3.9', { pressureAltitudeM: 1200, batteryVolts: 3.9 }],
  ['LK8EX1,99999,99999,9999,99,999', { pressurePa: 99_999 }],
  [
    'XCTRC,2026,5,2,10,30,15,50,-33.5,150.25,1040.5,9.5,181,-1.25,,,,900.5,64',
    {
      timeMs: Date.parse('2026-05-02T10:30:15.500Z'),
      lat: -33.5,
      lon: 150.25,
      gpsAltM: 1040.5,
      groundSpeedMps: 9.5,
      headingDeg: 181,
      varioMps: -1.25,
      pressurePa: 90_050,
      batteryPercent: 64,
    },
  ],
  ['XCTRC,,,,,,,,,,,,,0.5,,,,900,64', { varioMps: 0.5, pressurePa: 90_000, batteryPercent: 64 }],
  [
    'LXWP0,Y,38.5,1665.5,1.75,,,,,,239,,',
    { trueAirspeedKmh: 38.5, pressureAltitudeM: 1665.5, varioMps: 1.75, headingDeg: 239 },
  ],
  [
    'POV,P,+850.25,Q,61,E,-0.5,T,8,V,12.1,S,40',
    {
      pressurePa: 85_025,
      varioMps: -0.5,
      temperatureC: 8,
      batteryVolts: 12.1,
      trueAirspeedKmh: 40,
    },
  ],
];

test.each(NMEA_CASES)('decodes %s', (body, sentence) => {
  expect(decodeVarioLine(addChecksum(body))).toEqual({ status: 'decoded', sentence });
});

test.each([
  ['PRS 15F90', { pressurePa: 90_000 }],
  ['BAT FA0', { batteryVolts: 4 }],
])('decodes %s', (line, sentence) => {
  expect(decodeVarioLine(line)).toEqual({ status: 'decoded', sentence });
});

test('accepts a checksum without its leading zero', () => {
  expect(decodeVarioLine('$POV,S,100.00*5').status).toBe('decoded');
});

test.each([
  ['a changed digit', addChecksum('POV,P,900').replace('900', '901'), 'bad_checksum'],
  ['a missing checksum', '$POV,P,900', 'unrecognized'],
  ['another sentence type', addChecksum('GPGSV,1,1,00'), 'unrecognized'],
  ['a PRS line that has lost a digit', 'PRS 15F9', 'pressure_out_of_range'],
  ['a pressure of zero', addChecksum('LK8EX1,0,0,0,20,999'), 'pressure_out_of_range'],
])('rejects %s', (_name, line, status) => {
  expect(decodeVarioLine(line)).toEqual({ status });
});

test('returns a rejection or finite values for a mutated line', () => {
  const bodies = NMEA_CASES.map(([body]) => body);
  const mutatedLine = fc.oneof(
    mutateText(...bodies.map(addChecksum), 'PRS 15F90', 'BAT FA0'),
    mutateText(...bodies).map(addChecksum),
  );

  fc.assert(
    fc.property(mutatedLine, (line) => {
      const values = Object.values(decodeVarioLine(line).sentence ?? {});

      expect(values.filter((value) => value !== undefined && !Number.isFinite(value))).toEqual([]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
