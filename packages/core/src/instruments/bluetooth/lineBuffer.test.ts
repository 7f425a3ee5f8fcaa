import fc from 'fast-check';
import { expect, test } from 'vitest';

import { VarioLineBuffer } from './lineBuffer';

function readLines(packets) {
  const buffer = new VarioLineBuffer();
  return packets.flatMap((packet) => buffer.addPacket(new TextEncoder().encode(packet)));
}

test('returns the same lines for every packet size', () => {
  const stream = '$POV,E,1.5*00\r\nPRS 15F90\nBAT F00\r\n';

  fc.assert(
    fc.property(fc.integer({ min: 1, max: stream.length }), (packetSize) => {
      const packets = stream.match(new RegExp(`.{1,${packetSize}}`, 'gs'));

      expect(readLines(packets)).toEqual(['$POV,E,1.5*00', 'PRS 15F90', 'BAT F00']);
    }),
    { seed: 1 },
  );
});

test('holds back an incomplete line', () => {
  expect(readLines(['PRS 15F'])).toEqual([]);
});

test('recovers the sentence that follows a lost line ending', () => {
  expect(readLines(['$LK8EX1,900', '$POV,E,1.5*00\n'])).toEqual(['$LK8EX1,900', '$POV,E,1.5*00']);
});

test('discards all of an overlong line', () => {
  expect(readLines(['x'.repeat(10_000), 'PRS 15F90\n', 'PRS 15F91\n'])).toEqual(['PRS 15F91']);
});
