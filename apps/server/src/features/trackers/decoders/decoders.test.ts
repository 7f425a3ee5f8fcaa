import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { DEVICE_DATABASE_HEADER } from '../../../../../../dev/fakes/fakeTrackerProviders';
import { mutateText } from '../../../../../../test/support/mutations';
import {
  buildAprsLine,
  buildInReachFeed,
  buildSpotFeed,
} from '../../../../../../test/support/trackerMessages';
import { HttpError } from '../../../http/errors';
import { ProviderError } from '../providerError';
import { decodeAprsLine } from './aprs';
import { decodeInReachFeed } from './inReach';
import { convertBeacon, decodeDeviceDatabase } from './ogn';
import { decodeOsmAndRequest } from './osmAnd';
import { decodeSpotFeed } from './spot';

const timeMs = Date.parse('2026-05-02T13:04:10Z');
const address = '11A2F3';

function decodeOgnLine(line, nowMs = timeMs) {
  const beacon = decodeAprsLine(line);
  return beacon && convertBeacon(beacon, nowMs);
}

function decodeOsmAndQuery(query) {
  return decodeOsmAndRequest(Object.fromEntries(new URLSearchParams(query)));
}

describe('inReach', () => {
  test('decodes a point', () => {
    expect(decodeInReachFeed(buildInReachFeed([{ timeMs }]))).toEqual([
      { timeMs, position: { lat: 46.51, lon: 7.92, altM: 2140, speedKmh: 28 }, status: 'normal' },
    ]);
  });

  test('keeps an emergency that has no GPS fix', () => {
    const fields = { 'In Emergency': 'True', 'Valid GPS Fix': 'False' };

    expect(decodeInReachFeed(buildInReachFeed([{ timeMs, fields }]))).toEqual([
      { timeMs, position: null, status: 'emergency' },
    ]);
  });

  test('skips a shared waypoint', () => {
    const fields = { Event: 'Reference Point message received.' };

    expect(decodeInReachFeed(buildInReachFeed([{ timeMs, fields }]))).toEqual([]);
  });

  test('rejects a truncated feed', () => {
    const text = buildInReachFeed([{ timeMs }]).slice(0, -30);

    expect(() => decodeInReachFeed(text)).toThrow(ProviderError);
  });
});

describe('SPOT', () => {
  test('reads an altitude of 0 as unknown', () => {
    expect(decodeSpotFeed(buildSpotFeed([{ timeMs, altM: 0 }]))[0].position.altM).toBeNull();
  });

  test('keeps a help message that has no GPS fix', () => {
    const text = buildSpotFeed([{ timeMs, lat: -99999, messageType: 'HELP' }]);

    expect(decodeSpotFeed(text)).toMatchObject([{ position: null, status: 'emergency' }]);
  });
});

describe('OGN', () => {
  test('converts feet and knots', () => {
    expect(decodeOgnLine(buildAprsLine({ timeMs, address }))).toEqual({
      timeMs,
      position: { lat: 46.5, lon: 7.75, altM: 1524, speedKmh: expect.closeTo(37.04) },
    });
  });

  test('dates a beacon from before midnight on the previous day', () => {
    const line = buildAprsLine({ timeMs: Date.parse('2026-05-02T23:59:58Z'), address });

    const message = decodeOgnLine(line, Date.parse('2026-05-03T00:00:02Z'));

    expect(message.timeMs).toBe(Date.parse('2026-05-02T23:59:58Z'));
  });

  test.each([
    ['1', 'normal'],
    ['8', 'need_lift'],
    ['9', 'ok'],
    ['C', 'need_lift'],
    ['D', 'emergency'],
    ['E', 'emergency'],
    ['F', 'emergency'],
  ])('maps the FANET ground state %s to %s', (groundState, status) => {
    const message = decodeOgnLine(buildAprsLine({ timeMs, address, groundState }));

    expect(message).toMatchObject({ status, isOnGround: true });
  });

  test('lists only the devices that may be tracked and identified', () => {
    const lines = [
      DEVICE_DATABASE_HEADER,
      "'F','11A2F3','Wing, large','','','Y','Y'",
      "'O','11A2F3','Wing','L'Aigle','','Y','Y'",
      "'F','11A2F4','Wing','','','N','Y'",
      "'F','11A2F5','Wing','','','Y','N'",
    ];

    expect(decodeDeviceDatabase(lines.join('\r\n'))).toEqual(['11A2F3', 'OGN11A2F3']);
  });
});

describe('OsmAnd', () => {
  test.each([
    '1777727050',
    '1777727050000',
    '2026-05-02T13:04:10Z',
    '2026-05-02T15:04:10%2B02:00',
    '2026-05-02+13:04:10',
  ])('reads the timestamp %s', (timestamp) => {
    expect(decodeOsmAndQuery(`id=a&lat=46&lon=7&timestamp=${timestamp}`).timeMs).toBe(timeMs);
  });

  test('reads an empty altitude as unknown', () => {
    expect(decodeOsmAndQuery('id=a&lat=46&lon=7&altitude=').position.altM).toBeNull();
  });

  test.each(['lat=46&lon=7&valid=false', 'lat=0&lon=0'])('reads %s as no fix', (query) => {
    expect(decodeOsmAndQuery(`id=a&${query}`).position).toBeNull();
  });

  test('names the parameter that is invalid', () => {
    expect(() => decodeOsmAndQuery('id=a&lat=91&lon=7')).toThrow(/^lat: /);
  });
});

test.each([
  ['inReach', decodeInReachFeed, buildInReachFeed([{ timeMs }])],
  ['SPOT', decodeSpotFeed, buildSpotFeed([{ timeMs }, { timeMs }])],
  ['APRS', decodeOgnLine, buildAprsLine({ timeMs, address, groundState: '9' })],
  ['OGN device', decodeDeviceDatabase, `${DEVICE_DATABASE_HEADER}\n'F','11A2F3','','','','Y','Y'`],
  ['OsmAnd', decodeOsmAndQuery, 'id=a&lat=46.5&lon=7.9&timestamp=1777727050&altitude=9&speed=3'],
])('the %s decoder returns valid numbers or a typed error for mutated input', (_, decode, text) => {
  // Papa Parse prints a warning for each repeated header.
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => void vi.restoreAllMocks());
  const property = fc.property(mutateText(text), (mutatedText) => {
    let result;
    try {
      result = decode(mutatedText);
    } catch (error) {
      return error instanceof ProviderError || error instanceof HttpError;
    }
    const values = [result ?? []]
      .flat()
      .flatMap((message) => [message.timeMs, ...Object.values(message.position ?? {})]);
    return !values.some(Number.isNaN);
  });

  expect(fc.check(property, { seed: 1, numRuns: 1500 }).counterexample).toBeNull();
});
