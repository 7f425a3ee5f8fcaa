import { expect, test } from 'vitest';

import { formatNumber, parseDecimal } from './numbers';

test.each([
  [1234567.891, 2, '1,234,567.89'],
  [-430, 0, '−430'],
  [-0.04, 1, '0.0'],
])('formats %d with %d fraction digits as %s', (value, fractionDigitCount, expected) => {
  expect(formatNumber(value, fractionDigitCount)).toBe(expected);
});

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 1 500 ', 1500],
  ['0,125', 0.125],
  ['−3', -3],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'abc', '1e3', '1,2,3', '1,500'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});

test('parseDecimal rejects a number that overflows to Infinity', () => {
  expect(parseDecimal('9'.repeat(400))).toBeUndefined();
});
