import { strFromU8, strToU8, Unzlib, zlibSync } from 'fflate';
import { z } from 'zod';

import { XctskParseError } from './xctskParseError';

export const QR_PREFIX = 'XCTSK:';
export const COMPRESSED_QR_PREFIX = 'XCTSKZ:';

// Deflate expands at most 1,032 times, so one chunk adds at most 264 kB between size checks.
const CHUNK_BYTE_COUNT = 256;

/** Returns base64(zlib(UTF-8 text)). */
export function compressText(text: string): string {
  return z.util.uint8ArrayToBase64(zlibSync(strToU8(text), { level: 9 }));
}

/** Reverses compressText, and stops as soon as the output exceeds maxByteCount. */
export function decompressText(base64Text: string, maxByteCount: number): string {
  const output = new Uint8Array(maxByteCount);
  let byteCount = 0;
  const inflater = new Unzlib((chunk) => {
    if (byteCount + chunk.length > maxByteCount) {
      throw new XctskParseError('too_large', `Inflated size exceeds ${maxByteCount} bytes`);
    }
    output.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    const input = z.util.base64ToUint8Array(base64Text.replace(/\s/g, ''));
    for (let offset = 0; offset < input.length; offset += CHUNK_BYTE_COUNT) {
      const endOffset = offset + CHUNK_BYTE_COUNT;
      inflater.push(input.subarray(offset, endOffset), endOffset >= input.length);
    }
    return strFromU8(output.subarray(0, byteCount));
  } catch (error) {
    if (error instanceof XctskParseError) {
      throw error;
    }
    throw new XctskParseError('invalid_compression', 'Expected base64-encoded zlib data', {
      cause: error,
    });
  }
}
