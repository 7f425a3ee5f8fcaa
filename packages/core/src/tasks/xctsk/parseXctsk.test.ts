import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mutateText } from '../../../../../test/support/mutations';
import { optimiseTask } from '../optimiseTask';
import { parseXctsk } from './parseXctsk';
import { compressText } from './qrText';
import { writeCompressedXctskQr, writeXctskQr } from './writeXctsk';
import { XctskParseError } from './xctskParseError';

const START = {
  type: 'SSS',
  radius: 12_500.5,
  waypoint: { name: 'A', lat: 46, lon: 7, altSmoothed: 900 },
};
const GOAL = { radius: 200, waypoint: { name: 'B', lat: 46.3, lon: 7.2, altSmoothed: 0 } };

function createFileText(overrides = {}) {
  const file = {
    taskType: 'CLASSIC',
    version: 1,
    turnpoints: [START, GOAL],
    sss: { type: 'RACE', direction: 'ENTER', timeGates: ['11:00:00Z'] },
    ...overrides,
  };
  return JSON.stringify(file, undefined, 1);
}

const FILE_TEXT = createFileText();
const QR_TEXT = writeXctskQr(parseXctsk(FILE_TEXT));
const COMPRESSED_QR_TEXT = writeCompressedXctskQr(parseXctsk(FILE_TEXT));
const FORMS = [
  ['file', FILE_TEXT],
  ['QR code', QR_TEXT],
  ['compressed QR code', COMPRESSED_QR_TEXT],
];

test('reads a file, applying the defaults of the format', () => {
  expect(parseXctsk(FILE_TEXT)).toEqual({
    type: 'goal',
    turnpoints: [
      { name: 'A', lat: 46, lon: 7, radiusM: 12_500.5, altitudeM: 900, role: 'start' },
      { name: 'B', lat: 46.3, lon: 7.2, radiusM: 200 },
    ],
    race: {
      earthModel: 'wgs84',
      startType: 'race',
      gateTimes: ['11:00:00Z'],
      goalType: 'cylinder',
    },
  });
});

test('gives the waypoints of a route a 400 m radius', () => {
  const task = parseXctsk('XCTSK:{"T":"W","V":2,"t":[{"n":"A","z":"???"},{"n":"B","z":"_ibE??"}]}');

  expect(task).toEqual({
    type: 'open',
    turnpoints: [
      { name: 'A', lat: 0, lon: 0, radiusM: 400 },
      { name: 'B', lat: 0, lon: 1, radiusM: 400 },
    ],
  });
});

test.each(FORMS)('ignores a byte order mark and whitespace around a %s', (_, text) => {
  expect(parseXctsk(`\uFEFF \r\n${text}\r\n\t`)).toEqual(parseXctsk(text));
});

test('ignores line breaks in base64', () => {
  const wrappedText = COMPRESSED_QR_TEXT.replace(/.{76}/g, '$&\r\n');

  expect(parseXctsk(wrappedText)).toEqual(parseXctsk(QR_TEXT));
});

test.each([
  ['empty text', '', 'unknown_format'],
  ['a QR code with a link', 'https://example.com', 'unknown_format'],
  ['other JSON', '{"type":"FeatureCollection"}', 'unknown_format'],
  ['a truncated file', FILE_TEXT.slice(0, -20), 'invalid_json'],
  ['invalid base64', 'XCTSKZ:!!!', 'invalid_compression'],
  ['truncated zlib data', COMPRESSED_QR_TEXT.slice(0, 87), 'invalid_compression'],
  ['version 3', createFileText({ version: 3 }), 'unsupported_version'],
  ['1 turnpoint', createFileText({ turnpoints: [GOAL] }), 'too_few_turnpoints'],
  ['101 turnpoints', createFileText({ turnpoints: Array(101).fill(GOAL) }), 'too_many_turnpoints'],
  ['two starts', createFileText({ turnpoints: [START, START] }), 'invalid_field'],
  ['a time without a zone', createFileText({ goal: { deadline: '17:00:00' } }), 'invalid_field'],
  ['300 kB of text', FILE_TEXT.padEnd(300_000), 'too_large'],
  ['300 kB after inflation', `XCTSKZ:${compressText(' '.repeat(300_000))}`, 'too_large'],
])('rejects %s', (_, text, code) => {
  expect(() => parseXctsk(text)).toThrow(expect.objectContaining({ code }));
});

test('names the invalid field in the error', () => {
  const text = createFileText({ turnpoints: [START, { ...GOAL, radius: -1 }] });

  expect(() => parseXctsk(text)).toThrow('turnpoints.1.radiusM');
});

test.each(FORMS)('returns a usable task or throws XctskParseError for a mutated %s', (_, text) => {
  const property = fc.property(mutateText(text), (mutatedText) => {
    let task;
    try {
      task = parseXctsk(mutatedText);
    } catch (error) {
      return error instanceof XctskParseError;
    }
    return Number.isFinite(optimiseTask(task).distanceM);
  });
  fc.assert(property, { seed: 3, numRuns: 3000 });
});
