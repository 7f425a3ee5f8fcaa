import { expect, test } from 'vitest';

import { decodeAprsLine } from '../../apps/server/src/features/trackers/decoders/aprs';
import { decodeInReachFeed } from '../../apps/server/src/features/trackers/decoders/inReach';
import { decodeOsmAndRequest } from '../../apps/server/src/features/trackers/decoders/osmAnd';
import { decodeSpotFeed } from '../../apps/server/src/features/trackers/decoders/spot';
import { readSampleText } from '../../dev/sampleData';

function readSample(fileName) {
  return readSampleText(`formats/trackers/${fileName}`);
}

function readJsonSample(fileName) {
  return JSON.parse(readSample(fileName));
}

function matchNumber(value, digitCount) {
  return value === null ? null : expect.closeTo(value, digitCount);
}

function decodeOsmAndSample({ url, json }) {
  const query = Object.fromEntries(new URLSearchParams(url.slice(1)));
  return decodeOsmAndRequest({ ...query, ...json });
}

const aprsSamples = readJsonSample('ogn-aprs.json');
const osmAndSamples = readJsonSample('osmand-requests.json');
const spotMessages = readJsonSample('spot-feed.expected.json').map((sample) => ({
  timeMs: Date.parse(sample.time),
  position: { lat: sample.lat, lon: sample.lon, altM: sample.altitudeM },
  status: { HELP: 'emergency', OK: 'ok' }[sample.messageType],
}));

test('decodes the inReach feed', () => {
  const expectedMessages = readJsonSample('inreach-feed.expected.json')
    .filter((sample) => sample.isDevicePosition)
    .map(({ time, lat, lon, altitudeM, speedKmh, validFix, inEmergency }) => ({
      timeMs: Date.parse(time),
      position: validFix ? { lat, lon, altM: altitudeM, speedKmh } : null,
      status: inEmergency ? 'emergency' : 'normal',
    }));

  expect(decodeInReachFeed(readSample('inreach-feed.kml'))).toEqual(expectedMessages);
});

test('decodes the SPOT feed', () => {
  expect(decodeSpotFeed(readSample('spot-feed.json'))).toMatchObject(spotMessages);
});

test("decodes SPOT's single message", () => {
  expect(decodeSpotFeed(readSample('spot-single-message.json'))).toMatchObject(
    spotMessages.filter(({ status }) => status === 'emergency'),
  );
});

test("decodes SPOT's E-0195 as an empty feed", () => {
  expect(decodeSpotFeed(readSample('spot-error-E-0195.json'))).toEqual([]);
});

test("decodes SPOT's E-0160 as an unknown feed", () => {
  expect(() => decodeSpotFeed(readSample('spot-error-E-0160.json'))).toThrow(
    expect.objectContaining({ code: 'feed_not_found' }),
  );
});

test.each(aprsSamples.filter(({ expected }) => expected.kind === 'position'))(
  'decodes the beacon $line',
  ({ line, expected }) => {
    expect(decodeAprsLine(line)).toEqual({
      address: expected.address,
      addressType: expected.addressType,
      isStealth: expected.stealth,
      isNoTrack: expected.noTrack,
      timeOfDayMs: Date.parse(`1970-01-01T${expected.timeUtc}Z`),
      dayOfMonth: expected.dayOfMonth,
      position: {
        lat: matchNumber(expected.lat, 6),
        lon: matchNumber(expected.lon, 6),
        altM: matchNumber(expected.altitudeM, 1),
        speedKmh: matchNumber(expected.speedKmh, 1),
      },
      fanetGroundState: expected.fanetGroundState,
    });
  },
);

test.each(aprsSamples.filter(({ expected }) => expected.kind !== 'position'))(
  'ignores the $expected.kind line $line',
  ({ line }) => {
    expect(decodeAprsLine(line)).toBeUndefined();
  },
);

test.each(osmAndSamples.filter(({ expected }) => !expected.httpStatus))(
  'decodes the OsmAnd request $url',
  (sample) => {
    const { deviceId, time, lat, lon, altitudeM, speedKmh } = sample.expected;

    expect(decodeOsmAndSample(sample)).toEqual({
      id: deviceId,
      timeMs: time && Date.parse(time),
      position: { lat, lon, altM: altitudeM, speedKmh: matchNumber(speedKmh, 2) },
    });
  },
);

test.each(osmAndSamples.filter(({ expected }) => expected.httpStatus === 400))(
  'rejects the OsmAnd request $url',
  (sample) => {
    expect(() => decodeOsmAndSample(sample)).toThrow(
      expect.objectContaining({ code: 'invalid_request' }),
    );
  },
);
