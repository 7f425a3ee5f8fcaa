import type { Account } from '../../apps/mobile/src/account';
import type { BaseRuntime } from '../../apps/mobile/src/baseRuntime';
import {
  importBatch,
  type BatchChoices,
} from '../../apps/mobile/src/features/import/bulk/batchImport';
import type { ImportResult } from '../../apps/mobile/src/features/import/bulk/importResult';
import { suggestWingChoices } from '../../apps/mobile/src/features/import/bulk/wingChoices';
import type { ProgressOptions } from '../../apps/mobile/src/features/import/progress';
import { readSelection } from '../../apps/mobile/src/features/import/selection';
import type { ExternalFile } from '../../apps/mobile/src/services/externalFiles';

/** Imports many files or a ZIP as the screen does, by default privately and with the suggested wings. */
export async function importFiles(
  { runtime, account }: { runtime: BaseRuntime; account: Account },
  files: ExternalFile[],
  options: Partial<BatchChoices> & ProgressOptions = {},
): Promise<ImportResult[]> {
  const selection = await readSelection(runtime, account, files);
  if (selection?.kind !== 'batch') {
    throw new Error(`Expected a batch, found ${selection?.kind}`);
  }
  const wingChoices = suggestWingChoices(runtime.services, account.data, selection.batch.tracks);
  return importBatch(runtime, account, selection.batch, {
    visibility: 'private',
    wingChoices,
    ...options,
  });
}
