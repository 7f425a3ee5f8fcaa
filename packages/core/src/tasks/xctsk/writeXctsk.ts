import type { Task } from '../task';
import { convertTaskToFile } from './fileDocument';
import { convertFileToQr } from './qrDocument';
import { COMPRESSED_QR_PREFIX, compressText, QR_PREFIX } from './qrText';

function writeQrJson(task: Task): string {
  return JSON.stringify(convertFileToQr(convertTaskToFile(task)));
}

export function writeXctskFile(task: Task): string {
  return `${JSON.stringify(convertTaskToFile(task), undefined, 2)}\n`;
}

/** Returns the text of an XCTSK: QR code, with positions to 0.00001° and radii to 1 m. */
export function writeXctskQr(task: Task): string {
  return QR_PREFIX + writeQrJson(task);
}

/** Returns the text of an XCTSKZ: QR code, which is smaller for a task with many turnpoints. */
export function writeCompressedXctskQr(task: Task): string {
  return COMPRESSED_QR_PREFIX + compressText(writeQrJson(task));
}
