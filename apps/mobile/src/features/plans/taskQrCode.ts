import { writeCompressedXctskQr, writeXctskQr, type Task } from '@flight-logger/core';
import { encode } from 'uqr';

// The capacity of the largest QR code at the lowest error correction level.
const MAX_QR_BYTES = 2953;
// More readers accept XCTSK: than XCTSKZ:, but a longer code is too dense to scan from a phone.
const MAX_UNCOMPRESSED_BYTES = 1000;
const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns undefined if the task does not fit in a QR code. */
export function getTaskQrText(task: Task): string | undefined {
  const text = writeXctskQr(task);
  if (new TextEncoder().encode(text).length <= MAX_UNCOMPRESSED_BYTES) {
    return text;
  }
  const compressedText = writeCompressedXctskQr(task);
  return compressedText.length <= MAX_QR_BYTES ? compressedText : undefined;
}

/** Returns the dark modules as an SVG path, in a square of moduleCount units. */
export function createQrPath(text: string): { path: string; moduleCount: number } {
  const { data, size } = encode(text, { ecc: 'L', border: QUIET_ZONE_MODULE_COUNT });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { path: squares.join(''), moduleCount: size };
}
