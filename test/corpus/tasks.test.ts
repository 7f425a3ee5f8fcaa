import { optimiseTask, parseXctsk, writeXctskFile, writeXctskQr } from '@flight-logger/core';
import { describe, expect, test } from 'vitest';

import { readSampleText } from '../../dev/sampleData';

function readSample(fileName) {
  return readSampleText(`formats/tasks/${fileName}`);
}

/** Parses the JSON of a file or an XCTSK: code, without its null and empty fields. */
function parseDocument(text) {
  return JSON.parse(text.replace('XCTSK:', ''), (_key, value) =>
    value === null || value === '' ? undefined : value,
  );
}

const samples = JSON.parse(readSample('expected.json'));
const raceSamples = samples.filter((sample) => sample.s7fOptimizedDistanceKm !== null);

describe.each(samples)('$file', (sample) => {
  const task = parseXctsk(readSample(sample.file));

  test('has the published distance through the centres', () => {
    const turnpoints = task.turnpoints.map((turnpoint) => ({ ...turnpoint, radiusM: 0 }));

    const { distanceM } = optimiseTask({ ...task, turnpoints });

    expect(Math.abs(distanceM - sample.centerDistanceKm * 1000)).toBeLessThan(51);
  });

  test('decodes from its QR code', () => {
    const turnpoints = task.turnpoints.map((turnpoint) => ({
      ...turnpoint,
      lat: expect.closeTo(turnpoint.lat, 4),
      lon: expect.closeTo(turnpoint.lon, 4),
    }));

    expect(parseXctsk(sample.qrText)).toEqual({ ...task, turnpoints });
  });
});

describe.each(raceSamples)('race $file', (sample) => {
  const task = parseXctsk(readSample(sample.file));

  test('optimises to within 5 m of the section 7F distance', () => {
    const { distanceM } = optimiseTask(task);

    expect(Math.abs(distanceM - sample.s7fOptimizedDistanceKm * 1000)).toBeLessThan(5);
  });

  test('is written back as the original file', () => {
    expect(parseDocument(writeXctskFile(task))).toEqual(parseDocument(readSample(sample.file)));
  });

  test('is written as the published QR code', () => {
    expect(parseDocument(writeXctskQr(task))).toEqual(parseDocument(sample.qrText));
  });
});

test('decodes a compressed QR code to the task of its plain form', () => {
  const { qrText, compressedQrText } = JSON.parse(readSample('compressed-qr.json'));

  expect(parseXctsk(compressedQrText)).toEqual(parseXctsk(qrText));
});
