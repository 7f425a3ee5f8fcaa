import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import { getCrc32 } from '../import/zip/crc32';
import { DEFLATE_METHOD } from '../import/zip/readZip';

// The fastest level. Compression runs in JavaScript, and is most of an export's time.
const COMPRESSION_LEVEL = 1;

/** Writes a ZIP one file at a time, keeping none of their data in memory. */
export class ZipWriter {
  private readonly zip: Zip;

  constructor(appendBytes: (bytes: Uint8Array) => void) {
    this.zip = new Zip((error, chunk) => {
      if (error) {
        throw error;
      }
      appendBytes(chunk);
    });
  }

  addFile(path: string, bytes: Uint8Array): void {
    // Zip retains each entry until it ends, which for a ZipDeflate includes the compressor's buffers.
    const entry: ZipInputFile = {
      filename: path,
      size: bytes.length,
      crc: getCrc32(bytes),
      compression: DEFLATE_METHOD,
    };
    this.zip.add(entry);
    entry.ondata?.(null, deflateSync(bytes, { level: COMPRESSION_LEVEL }), true);
  }

  addText(path: string, text: string): void {
    this.addFile(path, new TextEncoder().encode(text));
  }

  close(): void {
    this.zip.end();
  }
}
