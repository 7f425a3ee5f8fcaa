import { ZipPassThrough } from 'fflate';

/** Returns the unsigned CRC-32. fflate exposes it only as an attribute of a ZIP entry. */
export function getCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
