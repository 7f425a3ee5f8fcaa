import type { Account } from '../../account';
import { UserFacingError } from '../../api/errorMessages';
import type { BaseRuntime } from '../../baseRuntime';
import type { ExternalFile } from '../../services/externalFiles';
import { readTaskFile, type ImportedTask } from '../plans/taskImport';
import { isBackupFile, scanBatch, type Batch } from './bulk/batch';
import { getImportErrorMessage } from './importErrorMessages';
import { createPreview, type Preview } from './preview';
import type { ProgressOptions } from './progress';
import { readTrackFile } from './trackFile';
import { isZipFile } from './zip/readZip';

export type Selection =
  | { kind: 'track'; preview: Preview }
  | { kind: 'batch'; batch: Batch }
  | { kind: 'task'; task: ImportedTask };

async function isTaskFile(file: ExternalFile): Promise<boolean> {
  if (/\.[a-z]+$/i.test(file.name)) {
    return /\.xctsk$/i.test(file.name);
  }
  // A task is a JSON object, and an IGC file starts with a letter.
  return new TextDecoder().decode(await file.readRange(0, 1)) === '{';
}

async function readFiles(
  runtime: BaseRuntime,
  account: Account,
  files: ExternalFile[],
  options: ProgressOptions,
): Promise<Selection | undefined> {
  const [file] = files;
  if (files.length > 1 || isBackupFile(file) || (await isZipFile(file))) {
    const batch = await scanBatch(files, runtime.log, options);
    return batch && { kind: 'batch', batch };
  }
  if (await isTaskFile(file)) {
    return { kind: 'task', task: await readTaskFile(file) };
  }
  const track = await readTrackFile(runtime.services, file);
  const preview = await createPreview(runtime.services, account, track, options);
  return preview && { kind: 'track', preview };
}

/** Reads one or more files and saves nothing. Returns undefined if aborted. Throws UserFacingError. */
export async function readSelection(
  runtime: BaseRuntime,
  account: Account,
  files: ExternalFile[],
  options: ProgressOptions = {},
): Promise<Selection | undefined> {
  try {
    return await readFiles(runtime, account, files, options);
  } catch (error) {
    if (error instanceof UserFacingError) {
      throw error;
    }
    runtime.log.recordError('Import', error);
    throw new UserFacingError(getImportErrorMessage(error), { cause: error });
  }
}
