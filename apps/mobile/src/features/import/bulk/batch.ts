import { equipmentFieldsSchema } from '@flight-logger/contract';
import { findGliderType, normalizeSearchText, validateIgcSize } from '@flight-logger/core';

import type { DiagnosticLog } from '../../../diagnostics/diagnosticLog';
import type { ExternalFile } from '../../../services/externalFiles';
import { yieldToEventLoop } from '../../../yieldToEventLoop';
import { BACKUP_FILE_NAME } from '../../export/exportFormat';
import { ImportError } from '../importError';
import type { ProgressOptions } from '../progress';
import { isZipFile, readZip } from '../zip/readZip';
import { readBackup, type Backup } from './backup';
import { createFailure, type ImportResult } from './importResult';

const HEADER_BYTES = 4096;
const FILES_PER_YIELD = 20;
// Mail clients and browsers append .txt to a text file of an unknown type.
const TRACK_PATH = /\.igc(\.txt)?$/i;
// Directories, and the hidden files that macOS adds to a ZIP.
const METADATA_PATH = /(^|\/)(\.[^/]*)?$/;

export interface BatchTrack {
  file: ExternalFile;
  /** Empty if the file names no glider. Spellings that differ in case or spacing are unified. */
  gliderName: string;
}

interface BatchFiles {
  files: ExternalFile[];
  failures: ImportResult[];
  /** The number of ZIP entries in other formats. */
  ignoredCount: number;
}

/** What many files or a ZIP hold, as far as their names and headers tell. */
export interface Batch extends Omit<BatchFiles, 'files'> {
  tracks: BatchTrack[];
  backup?: Backup;
}

export function isBackupFile({ name }: ExternalFile): boolean {
  return name.split('/').at(-1) === BACKUP_FILE_NAME;
}

function addZipEntry(batchFiles: BatchFiles, entry: ExternalFile, log: DiagnosticLog): void {
  if (METADATA_PATH.test(entry.name)) {
    return;
  }
  if (TRACK_PATH.test(entry.name) || isBackupFile(entry)) {
    batchFiles.files.push(entry);
  } else if (/\.zip$/i.test(entry.name)) {
    batchFiles.failures.push(
      createFailure(entry.name, new ImportError('nested_zip', 'The entry is a ZIP'), log),
    );
  } else {
    batchFiles.ignoredCount++;
  }
}

async function expandZipFiles(
  pickedFiles: ExternalFile[],
  log: DiagnosticLog,
): Promise<BatchFiles> {
  const batchFiles: BatchFiles = { files: [], failures: [], ignoredCount: 0 };
  for (const file of pickedFiles) {
    try {
      if (await isZipFile(file)) {
        (await readZip(file)).forEach((entry) => addZipEntry(batchFiles, entry, log));
      } else {
        batchFiles.files.push(file);
      }
    } catch (error) {
      if (pickedFiles.length === 1) {
        throw error;
      }
      batchFiles.failures.push(createFailure(file.name, error, log));
    }
  }
  return batchFiles;
}

async function readGliderName(file: ExternalFile): Promise<string> {
  validateIgcSize(file.sizeBytes);
  const headerText = new TextDecoder().decode(await file.readRange(0, HEADER_BYTES));
  return equipmentFieldsSchema.shape.model.catch('').parse(findGliderType(headerText));
}

/** Lists the tracks among files and inside ZIPs, reading only their headers. Returns undefined if aborted. */
export async function scanBatch(
  pickedFiles: ExternalFile[],
  log: DiagnosticLog,
  { signal, onProgress }: ProgressOptions = {},
): Promise<Batch | undefined> {
  const { files, failures, ignoredCount } = await expandZipFiles(pickedFiles, log);
  if (files.length === 0 && failures.length === 0) {
    throw new ImportError('no_igc_files', `Found no track among ${ignoredCount} entries`);
  }
  const backupFiles = files.filter(isBackupFile);
  if (backupFiles.length > 1) {
    throw new ImportError('multiple_backups', `Expected one backup, found ${backupFiles.length}`);
  }
  // A bad backup fails the batch: its tracks, imported without their notes, would block a later restore.
  const backup = backupFiles.length > 0 ? await readBackup(backupFiles[0]) : undefined;

  const trackFiles = files.filter((file) => !isBackupFile(file));
  const tracks: BatchTrack[] = [];
  const gliderNameByKey = new Map<string, string>();
  for (const [fileIndex, file] of trackFiles.entries()) {
    if (fileIndex % FILES_PER_YIELD === 0) {
      onProgress?.({ doneCount: fileIndex, totalCount: trackFiles.length });
      await yieldToEventLoop();
    }
    if (signal?.aborted) {
      return undefined;
    }
    try {
      const spelling = await readGliderName(file);
      const key = normalizeSearchText(spelling).replace(/[\s_-]/g, '');
      const gliderName = gliderNameByKey.get(key) ?? spelling;
      gliderNameByKey.set(key, gliderName);
      tracks.push({ file, gliderName });
    } catch (error) {
      failures.push(createFailure(file.name, error, log));
    }
  }
  return { tracks, backup, failures, ignoredCount };
}
