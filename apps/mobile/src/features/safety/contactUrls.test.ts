import { expect, test } from 'vitest';

import { formatSosMessage, getCallUrl, getSmsUrl } from './contactUrls';

test.each([
  ['+33 6 12 34 56 78', 'tel:+33612345678'],
  ['+41 (0)79 123 45 67', 'tel:+41791234567'],
  ['0041 (0) 79/123.45-67', 'tel:0041791234567'],
  ['(0)79 123 45 67', 'tel:0791234567'],
])('dials %s as %s', (phoneNumber, expectedUrl) => {
  expect(getCallUrl(phoneNumber)).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:+33612&body=a%20%26%20b%3F'],
  ['android', 'sms:+33612?body=a%20%26%20b%3F'],
])('encodes an SMS for %s', (platform, expectedUrl) => {
  expect(getSmsUrl('+33 6 12', 'a & b?', platform)).toBe(expectedUrl);
});

test('an SOS text has the coordinates and their age', () => {
  const fix = { t: '2026-05-02T13:00:00Z', lat: -36.757341, lon: 146.9659, altM: 800, speedKmh: 0 };

  expect(formatSosMessage(fix, Date.parse('2026-05-02T13:04:00Z'))).toBe(
    'SOS. I need help. My position 4 min ago: -36.75734, 146.96590 https://maps.google.com/?q=-36.75734,146.96590',
  );
});
