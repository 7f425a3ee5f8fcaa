import { formatIgc, IgcParseError } from '@flight-logger/core';
import fc from 'fast-check';
import { test } from 'vitest';

import { createDefaultTrack } from '../../../../../test/support/flights';
import { mutateText } from '../../../../../test/support/mutations';
import { RecordingFile } from './recordingFile';

function reopenText(text) {
  const fileStore = { hasFile: () => true, readBytes: async () => Buffer.from(text) };
  return new RecordingFile(fileStore, 'recording.igc').reopenFile();
}

test('a mutated recording gives its undamaged fixes or an IgcParseError', async () => {
  const intactText = formatIgc(createDefaultTrack().slice(0, 60));
  // Each of at most three edits damages at most two lines.
  const property = fc.asyncProperty(mutateText(intactText), (text) =>
    reopenText(text).then(
      ({ points }) => points.length >= 54,
      (error) => error instanceof IgcParseError,
    ),
  );

  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
