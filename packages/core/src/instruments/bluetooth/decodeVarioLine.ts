import { decodeBlueFly } from './blueFly';
import { decodeLk8ex1 } from './lk8ex1';
import { decodeLxwp0 } from './lxwp0';
import { decodePov } from './pov';
import type { VarioSentence } from './varioSentence';
import { decodeXctrc } from './xctrc';

// Some firmware omits the checksum's leading zero.
const NMEA_PATTERN = /^\$([^*]*)\*([\dA-Fa-f]{1,2})$/;
// About 11,800 m to -1,100 m. A PRS line that has lost a digit falls outside this range.
const MIN_PRESSURE_PA = 20_000;
const MAX_PRESSURE_PA = 115_000;

const NMEA_DECODERS = new Map([
  ['LK8EX1', decodeLk8ex1],
  ['LXWP0', decodeLxwp0],
  ['POV', decodePov],
  ['XCTRC', decodeXctrc],
]);

export type VarioLineResult =
  | { status: 'decoded'; sentence: VarioSentence }
  | { status: 'unrecognized' | 'bad_checksum' | 'pressure_out_of_range' };

function computeChecksum(body: string): number {
  let checksum = 0;
  for (let index = 0; index < body.length; index++) {
    checksum ^= body.charCodeAt(index);
  }
  return checksum;
}

function validateSentence(sentence: VarioSentence | undefined): VarioLineResult {
  if (!sentence) {
    return { status: 'unrecognized' };
  }
  const { pressurePa } = sentence;
  if (pressurePa !== undefined && (pressurePa < MIN_PRESSURE_PA || pressurePa > MAX_PRESSURE_PA)) {
    return { status: 'pressure_out_of_range' };
  }
  return { status: 'decoded', sentence };
}

/** Never throws: damaged lines and other sentence types are routine on a radio link. */
export function decodeVarioLine(line: string): VarioLineResult {
  const trimmedLine = line.trim();
  const match = NMEA_PATTERN.exec(trimmedLine);
  if (!match) {
    return validateSentence(decodeBlueFly(trimmedLine));
  }
  const [, body, checksum] = match;
  if (parseInt(checksum, 16) !== computeChecksum(body)) {
    return { status: 'bad_checksum' };
  }
  const [type, ...fields] = body.split(',');
  return validateSentence(NMEA_DECODERS.get(type)?.(fields));
}
