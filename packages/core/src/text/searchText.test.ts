import { expect, test } from 'vitest';

import { normalizeSearchText } from './searchText';

test.each([
  [' Saint-André ', 'saint andre'],
  ['Ölüdeniz Babadağ', 'oludeniz babadag'],
  ['Großglockner', 'grossglockner'],
  ['Łukasz Søren', 'lukasz soren'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
