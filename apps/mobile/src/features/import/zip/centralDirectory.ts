import type { ExternalFile } from '../../../services/externalFiles';
import { ImportError } from '../importError';
import { MAX_ZIP_ENTRY_COUNT, MEGABYTE } from '../limits';

// Record layouts are those of PKWARE's APPNOTE.TXT. Every number is little-endian.
const END_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_RECORD_BYTES = 46;
const ENCRYPTED_FLAG = 1;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ORDER = ['sizeBytes', 'compressedBytes', 'headerOffset'] as const;
const MAX_DIRECTORY_BYTES = 16 * MEGABYTE;

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  sizeBytes: number;
  offset: number;
}

export async function readView(
  zip: ExternalFile,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  if (offset + byteCount > zip.sizeBytes) {
    throw new ImportError('invalid_zip', `The record at offset ${offset} ends outside the file`);
  }
  const bytes = await zip.readRange(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD_BYTES; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_SIGNATURE) {
      return offset;
    }
  }
  throw new ImportError('invalid_zip', 'Found no end of central directory record');
}

async function locateDirectory(zip: ExternalFile): Promise<DirectoryLocation> {
  const tailBytes = Math.min(
    zip.sizeBytes,
    ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = await readView(zip, zip.sizeBytes - tailBytes, tailBytes);
  const endOffset = findEndRecord(tail);
  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  // A writer that streams may use ZIP64 for an archive of any size.
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const end = await readView(zip, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_BYTES);
    return {
      entryCount: getUint64(end, 32),
      sizeBytes: getUint64(end, 40),
      offset: getUint64(end, 48),
    };
  }
  return {
    entryCount: tail.getUint16(endOffset + 10, true),
    sizeBytes: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** Replaces each value that is ZIP64_MARKER by the one in the extra fields between the offsets. */
function applyZip64Field(
  entry: ZipEntry,
  view: DataView,
  startOffset: number,
  endOffset: number,
): void {
  let offset = startOffset;
  while (offset + 4 <= endOffset && view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  let valueOffset = offset + 4;
  for (const fieldName of ZIP64_FIELD_ORDER) {
    if (entry[fieldName] === ZIP64_MARKER && valueOffset + 8 <= endOffset) {
      entry[fieldName] = getUint64(view, valueOffset);
      valueOffset += 8;
    }
  }
}

function parseEntry(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  const pathOffset = offset + ENTRY_RECORD_BYTES;
  if (pathOffset > view.byteLength || view.getUint32(offset, true) !== ENTRY_SIGNATURE) {
    throw new ImportError('invalid_zip', `Expected a directory entry at offset ${offset}`);
  }
  const pathLength = view.getUint16(offset + 28, true);
  const extraOffset = pathOffset + pathLength;
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const nextOffset = commentOffset + view.getUint16(offset + 32, true);
  if (nextOffset > view.byteLength) {
    throw new ImportError('invalid_zip', `The directory entry at offset ${offset} is truncated`);
  }
  const pathBytes = new Uint8Array(view.buffer, view.byteOffset + pathOffset, pathLength);
  const entry: ZipEntry = {
    path: new TextDecoder().decode(pathBytes),
    isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: view.getUint16(offset + 10, true),
    crc32: view.getUint32(offset + 16, true),
    compressedBytes: view.getUint32(offset + 20, true),
    sizeBytes: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  applyZip64Field(entry, view, extraOffset, commentOffset);
  return { entry, nextOffset };
}

/**
 * Lists a ZIP's entries without reading their data. fflate's own readers either need the whole
 * archive in memory, or end an entry wherever its data happens to contain a record signature.
 */
export async function readCentralDirectory(zip: ExternalFile): Promise<ZipEntry[]> {
  const { entryCount, sizeBytes, offset } = await locateDirectory(zip);
  if (entryCount > MAX_ZIP_ENTRY_COUNT || sizeBytes > MAX_DIRECTORY_BYTES) {
    throw new ImportError(
      'too_many_entries',
      `The directory has ${entryCount} entries in ${sizeBytes} bytes`,
    );
  }
  const view = await readView(zip, offset, sizeBytes);
  const entries: ZipEntry[] = [];
  let entryOffset = 0;
  while (entries.length < entryCount) {
    const { entry, nextOffset } = parseEntry(view, entryOffset);
    entries.push(entry);
    entryOffset = nextOffset;
  }
  if (entryOffset !== sizeBytes) {
    throw new ImportError('invalid_zip', `The directory continues after its ${entryCount} entries`);
  }
  return entries;
}
