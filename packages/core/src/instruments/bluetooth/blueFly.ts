import type { VarioSentence } from './varioSentence';

const BLUE_FLY_PATTERN = /^(PRS|BAT) ([\dA-Fa-f]{1,5})$/;
const MILLIVOLTS_PER_VOLT = 1000;

/** Decodes a PRS or BAT line, which has no checksum. Returns undefined for any other line. */
export function decodeBlueFly(line: string): VarioSentence | undefined {
  const match = BLUE_FLY_PATTERN.exec(line);
  if (!match) {
    return undefined;
  }
  const [, type, hexDigits] = match;
  const value = parseInt(hexDigits, 16);
  return type === 'PRS' ? { pressurePa: value } : { batteryVolts: value / MILLIVOLTS_PER_VOLT };
}
