import { decodeVarioLine, VarioLineBuffer } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { readSampleText } from '../../dev/sampleData';

const SAMPLES = JSON.parse(readSampleText('formats/vario/sentences.json'));
const FIELD_NAMES = {
  time: 'timeMs',
  varioMs: 'varioMps',
  groundSpeedMs: 'groundSpeedMps',
  gpsAltitudeM: 'gpsAltM',
  courseDegrees: 'headingDeg',
};

function decodeInPackets(sentence) {
  const buffer = new VarioLineBuffer();
  return `${sentence}\r\n`
    .match(/.{1,20}/gs)
    .flatMap((packet) => buffer.addPacket(new TextEncoder().encode(packet)))
    .map(decodeVarioLine);
}

test.each(SAMPLES.filter(({ expected }) => expected))('decodes $sentence', (sample) => {
  const expectedEntries = Object.entries(sample.expected).map(([name, value]) => [
    FIELD_NAMES[name] ?? name,
    name === 'time' ? Date.parse(value) : expect.closeTo(value, 6),
  ]);

  expect(decodeInPackets(sample.sentence)).toEqual([
    { status: 'decoded', sentence: Object.fromEntries(expectedEntries) },
  ]);
});

test.each(SAMPLES.filter(({ expected }) => !expected))('rejects $sentence', ({ sentence }) => {
  expect(decodeInPackets(sentence)).toEqual([{ status: 'bad_checksum' }]);
});
