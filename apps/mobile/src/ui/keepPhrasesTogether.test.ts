import { expect, test } from 'vitest';

import { keepPhrasesTogether } from './keepPhrasesTogether';

test.each([
  ['7 Jan 2027 · 2 h 48', '7_Jan_2027 · 2_h_48'],
  ['6 pilots\n29 Nov 2026 – 8 Apr 2027', '6_pilots\n29_Nov_2026 – 8_Apr_2027'],
  ['For family with no account', 'For family with no account'],
])('puts no-break spaces into %j at the underscores of %j', (text, expected) => {
  expect(keepPhrasesTogether(text)).toBe(expected.replaceAll('_', '\u00a0'));
});
