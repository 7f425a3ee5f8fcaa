import { Inflate } from 'fflate';

import type { ExternalFile } from '../../../services/externalFiles';
import type { Bytes } from '../../../services/fileStore';
import { ImportError } from '../importError';
import { MAX_ZIP_UNPACKED_BYTES } from '../limits';
import { readCentralDirectory, readView, type ZipEntry } from './centralDirectory';
import { getCrc32 } from './crc32';

// A ZIP starts with its first entry or, if it has none, with its end record.
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
const MAX_DEFLATE_RATIO = 1032;
// At that ratio, an entry that understates its size costs at most 33 MB.
const MAX_CHUNK_BYTES = 32 * 1024;

export async function isZipFile(file: ExternalFile): Promise<boolean> {
  // The name is tested first so that an oversized track is rejected with no read at all.
  if (/\.igc$/i.test(file.name)) {
    return false;
  }
  return ZIP_SIGNATURES.includes(new TextDecoder().decode(await file.readRange(0, 4)));
}

async function getDataOffset(zip: ExternalFile, { headerOffset }: ZipEntry): Promise<number> {
  const header = await readView(zip, headerOffset, LOCAL_HEADER_BYTES);
  const pathLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  return headerOffset + LOCAL_HEADER_BYTES + pathLength + extraLength;
}

async function inflatePrefix(
  zip: ExternalFile,
  entry: ZipEntry,
  byteCount: number,
): Promise<Bytes> {
  if (entry.sizeBytes > entry.compressedBytes * MAX_DEFLATE_RATIO) {
    throw new ImportError(
      'invalid_entry',
      `${entry.compressedBytes} bytes cannot inflate to ${entry.sizeBytes}`,
    );
  }
  const output = new Uint8Array(byteCount);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    const keptBytes = chunk.subarray(0, byteCount - outputLength);
    output.set(keptBytes, outputLength);
    outputLength += keptBytes.length;
  });
  const startOffset = await getDataOffset(zip, entry);
  const endOffset = startOffset + entry.compressedBytes;
  const chunkBytes = Math.min(MAX_CHUNK_BYTES, byteCount);
  for (
    let offset = startOffset;
    offset < endOffset && outputLength < byteCount;
    offset += chunkBytes
  ) {
    const chunk = await zip.readRange(offset, Math.min(chunkBytes, endOffset - offset));
    try {
      inflate.push(chunk);
    } catch (error) {
      throw new ImportError(
        'invalid_entry',
        `Cannot inflate the data at offset ${offset}: ${error}`,
      );
    }
  }
  return output;
}

/** Unpacks the first byteCount bytes of an entry. */
async function readPrefix(zip: ExternalFile, entry: ZipEntry, byteCount: number): Promise<Bytes> {
  if (entry.isEncrypted) {
    throw new ImportError('encrypted_entry', 'The entry is encrypted');
  }
  switch (entry.compressionMethod) {
    case STORED_METHOD:
      return zip.readRange(await getDataOffset(zip, entry), byteCount);
    case DEFLATE_METHOD:
      return inflatePrefix(zip, entry, byteCount);
    default:
      throw new ImportError(
        'unsupported_compression',
        `Unsupported compressionMethod ${entry.compressionMethod}`,
      );
  }
}

function openEntry(zip: ExternalFile, entry: ZipEntry): ExternalFile {
  return {
    // Windows PowerShell separates directories with backslashes.
    name: entry.path.replaceAll('\\', '/'),
    sizeBytes: entry.sizeBytes,
    async readBytes() {
      const bytes = await readPrefix(zip, entry, entry.sizeBytes);
      if (getCrc32(bytes) !== entry.crc32) {
        throw new ImportError('invalid_entry', 'The entry does not match its CRC-32');
      }
      return bytes;
    },
    async readRange(offset, byteCount) {
      const prefix = await readPrefix(zip, entry, Math.min(offset + byteCount, entry.sizeBytes));
      return prefix.subarray(offset);
    },
  };
}

/** Returns a ZIP's entries as files named by their paths. Each is unpacked only when it is read. */
export async function readZip(zip: ExternalFile): Promise<ExternalFile[]> {
  const entries = await readCentralDirectory(zip);
  const compressedBytes = entries.reduce((sum, entry) => sum + entry.compressedBytes, 0);
  if (compressedBytes > zip.sizeBytes) {
    throw new ImportError(
      'invalid_zip',
      `The entries claim ${compressedBytes} of the file's ${zip.sizeBytes} bytes`,
    );
  }
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  if (unpackedBytes > MAX_ZIP_UNPACKED_BYTES) {
    throw new ImportError(
      'zip_too_large',
      `Expected at most ${MAX_ZIP_UNPACKED_BYTES} unpacked bytes, found ${unpackedBytes}`,
    );
  }
  return entries.map((entry) => openEntry(zip, entry));
}
