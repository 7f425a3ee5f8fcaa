import { parseDeviceId } from '@flight-logger/contract';
import { parseDecimal } from '@flight-logger/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mutateText } from '../support/mutations';

function checkMutations(text, checkText) {
  const property = fc.property(mutateText(text), (mutatedText) => {
    checkText(mutatedText);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
}

test('parseDecimal returns a finite number or undefined for a mutated number', () => {
  checkMutations('−1 234,56', (text) => expect(parseDecimal(text) ?? 0).toSatisfy(Number.isFinite));
});

test.each([
  ['inreach', 'https://share.garmin.com/Anna42'],
  ['spot', 'https://api.findmespot.com/public/feed/0aB1cD2eF3gH4iJ5kL6mN7oP8qR9sT0uV/message.xml'],
  ['ogn', 'FLR 11:A2F3'],
  ['tracker', 'TRK-0042'],
])(
  'parseDeviceId returns a plain ID or undefined for a mutated %s identifier',
  (type, identifier) => {
    checkMutations(identifier, (text) =>
      expect(parseDeviceId(type, text) ?? '').toMatch(/^[\w.:-]{0,64}$/),
    );
  },
);
