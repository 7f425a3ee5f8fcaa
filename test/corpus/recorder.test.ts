import { detectFlights, filterTrack, getTrackDurationMs, parseIgc } from '@flight-logger/core';
import IgcParser from 'igc-parser';
import { expect, test } from 'vitest';

import { createFlightDraft } from '../../apps/mobile/src/features/flights/flightDraft';
import { readSampleText } from '../../dev/sampleData';
import { startRecordingPhone } from '../support/recordingPhone';

const MAX_MEAN_INTERVAL_MS = 1500;

function readSample(fileName) {
  return readSampleText(`igc/${fileName}`);
}

function readPoints(fileName) {
  return parseIgc(readSample(fileName)).points;
}

const fileNames = JSON.parse(readSample('expected.json'))
  .filter(({ aircraft }) => aircraft === 'paraglider')
  .map(({ file }) => file)
  .filter((fileName) => {
    const points = readPoints(fileName);
    return getTrackDurationMs(points) / points.length < MAX_MEAN_INTERVAL_MS;
  });

const resultByFileName = new Map();

/** Some samples have finer positions than the recorder's 0.19 m, so distances match to 5 m. */
function createExpectedDraft({ startAt, endAt, distanceM, freeDistanceM }) {
  return {
    startAt,
    endAt,
    distanceM: expect.closeTo(distanceM, -1),
    freeDistanceM: expect.closeTo(freeDistanceM, -1),
  };
}

async function recordSample(fileName) {
  if (!resultByFileName.has(fileName)) {
    const phone = await startRecordingPhone();
    await phone.playTrack(readPoints(fileName));
    const segments = await phone.stopRecording();
    const text = await phone.readFlightText(segments.find(({ flightId }) => flightId).flightId);
    resultByFileName.set(fileName, { drafts: segments.map(({ draft }) => draft), text });
  }
  return resultByFileName.get(fileName);
}

test.each(fileNames)('recording %s gives the same flights as importing it', async (fileName) => {
  const points = filterTrack(readPoints(fileName));
  const importedDrafts = await Promise.all(
    detectFlights(points).map((flight) => createFlightDraft(points, flight)),
  );

  const { drafts } = await recordSample(fileName);

  expect(drafts).toMatchObject(importedDrafts.map(createExpectedDraft));
});

test.each(fileNames)('igc-parser accepts the recording of %s in strict mode', async (fileName) => {
  const { text } = await recordSample(fileName);

  const { fixes } = IgcParser.parse(text, { lenient: false });

  expect(fixes).toHaveLength(readPoints(fileName).length);
});
