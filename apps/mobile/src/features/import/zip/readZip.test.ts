import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createExternalFile } from '../../../../../../dev/fakes/fakeExternalFiles';
import { ZipWriter } from '../../export/zipWriter';
import { ImportError } from '../importError';
import { readZip } from './readZip';

const TEXT = 'B1000004551198N00613368EA0000000950\r\n'.repeat(20);
const BYTES = new TextEncoder().encode(TEXT);
// The output of Info-ZIP's `zip -fz` for a.igc, which holds "AXXX".
const ZIP64_BASE64 =
  'UEsDBC0AAAAAADoDKF7WkZF3//////////8FABQAYS5pZ2MBABAABAAAAAAAAAAEAAAAAAAAAEFYWFhQSwECHgMtAAAAAAA6Ayhe1pGRdwQAAAD/////BQAMAAAAAAABAAAApIEAAAAAYS5pZ2MBAAgABAAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAAA7AAAAAAAAAFBLBgcAAAAAegAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==';

async function readTexts(zipBytes) {
  const textByPath = {};
  for (const file of await readZip(createExternalFile('flights.zip', zipBytes))) {
    textByPath[file.name] = new TextDecoder().decode(await file.readBytes());
  }
  return textByPath;
}

/** Returns a ZIP in which a field of every central directory entry is overwritten. */
function createPatchedZip({ fieldOffset, byteCount, value }) {
  const zip = Buffer.from(zipSync({ 'a.igc': BYTES, 'b.igc': BYTES, 'c.igc': BYTES }));
  for (
    let offset = zip.indexOf('PK\x01\x02');
    offset >= 0;
    offset = zip.indexOf('PK\x01\x02', offset + 1)
  ) {
    zip.writeUIntLE(value, offset + fieldOffset, byteCount);
  }
  return zip;
}

test.each([0, 6])('reads entries of compression level %i', async (level) => {
  const zip = zipSync({ 'été/a.igc': BYTES, 'empty.igc': new Uint8Array() }, { level });

  expect(await readTexts(zip)).toEqual({ 'été/a.igc': TEXT, 'empty.igc': '' });
});

test('reads the entries of ZipWriter, whose sizes follow their data', async () => {
  const chunks = [];
  const writer = new ZipWriter((chunk) => chunks.push(chunk));
  writer.addText('a.igc', TEXT);
  writer.addText('b.igc', 'PK\x07\x08');
  writer.close();

  expect(await readTexts(Buffer.concat(chunks))).toEqual({ 'a.igc': TEXT, 'b.igc': 'PK\x07\x08' });
});

test('reads ZIP64', async () => {
  expect(await readTexts(Buffer.from(ZIP64_BASE64, 'base64'))).toEqual({ 'a.igc': 'AXXX' });
});

test('reads a range of an entry', async () => {
  const [file] = await readZip(createExternalFile('flights.zip', zipSync({ 'a.igc': BYTES })));

  expect(new TextDecoder().decode(await file.readRange(1, 6))).toBe('100000');
});

test.each([
  { fault: 'encryption', fieldOffset: 8, byteCount: 2, value: 1, code: 'encrypted_entry' },
  { fault: 'LZMA', fieldOffset: 10, byteCount: 2, value: 14, code: 'unsupported_compression' },
  { fault: 'a wrong CRC-32', fieldOffset: 16, byteCount: 4, value: 1, code: 'invalid_entry' },
  { fault: 'overlapping entries', fieldOffset: 20, byteCount: 4, value: 300, code: 'invalid_zip' },
  { fault: 'an understated size', fieldOffset: 24, byteCount: 4, value: 10, code: 'invalid_entry' },
  { fault: '12 GB unpacked', fieldOffset: 24, byteCount: 4, value: 4e9, code: 'zip_too_large' },
])('rejects $fault with $code', async ({ code, ...patch }) => {
  await expect(readTexts(createPatchedZip(patch))).rejects.toMatchObject({ code });
});

test('rejects more than 25,000 entries', async () => {
  const zip = Buffer.from(zipSync({ 'a.igc': BYTES }));
  zip.writeUInt16LE(25_001, zip.length - 12);

  await expect(readTexts(zip)).rejects.toMatchObject({ code: 'too_many_entries' });
});

test('returns the original text or throws ImportError for a mutated ZIP', async () => {
  const original = zipSync({ 'a.igc': BYTES, 'b.igc': [BYTES, { level: 0 }] });
  const mutations = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.asyncProperty(mutations, async (changes) => {
    const zip = original.slice();
    changes.forEach(([offset, byte]) => (zip[offset] = byte));

    const texts = await readTexts(zip).then(Object.values, (error) => {
      expect(error).toBeInstanceOf(ImportError);
      return [];
    });

    texts.forEach((text) => expect(text).toBe(TEXT));
  });

  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
