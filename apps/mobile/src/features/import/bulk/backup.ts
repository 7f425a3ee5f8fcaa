import {
  equipmentFieldsSchema,
  flightFieldsSchema,
  idSchema,
  planFieldsSchema,
} from '@flight-logger/contract';
import { z } from 'zod';

import type { ExternalFile } from '../../../services/externalFiles';
import { BACKUP_FORMAT_VERSION } from '../../export/exportFormat';
import { ImportError } from '../importError';
import { MAX_BACKUP_SIZE_BYTES } from '../limits';

// Only what a pilot can write is read. Statistics are computed again from the tracks.
const backupSchema = z.object({
  flights: z.array(
    flightFieldsSchema
      .extend({ id: idSchema })
      .refine(({ startAt, endAt }) => Date.parse(startAt) <= Date.parse(endAt), {
        path: ['endAt'],
      }),
  ),
  equipment: z.array(equipmentFieldsSchema.extend({ id: idSchema })),
  plans: z.array(planFieldsSchema.extend({ id: idSchema })),
});
const backupFileSchema = backupSchema.extend({ formatVersion: z.literal(BACKUP_FORMAT_VERSION) });

/** The part of an export's JSON that an import restores. */
export type Backup = z.infer<typeof backupSchema>;
export type BackupFlight = Backup['flights'][number];

export async function readBackup(file: ExternalFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new ImportError(
      'backup_too_large',
      `Expected at most ${MAX_BACKUP_SIZE_BYTES} bytes, found ${file.sizeBytes}`,
    );
  }
  const text = new TextDecoder().decode(await file.readBytes());
  try {
    return backupFileSchema.parse(JSON.parse(text));
  } catch (error) {
    const fieldPath = error instanceof z.ZodError ? error.issues[0].path.join('.') : undefined;
    throw new ImportError('invalid_backup', `Cannot parse the backup: ${error}`, fieldPath);
  }
}
