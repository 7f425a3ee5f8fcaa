import { getDefaultEquipmentFields } from '@flight-logger/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildFlight } from '../../../../../../test/support/flights';
import { mutateText } from '../../../../../../test/support/mutations';
import { buildPlanFields } from '../../../../../../test/support/plans';
import { ImportError } from '../importError';
import { readBackup } from './backup';

const id = '00000000-0000-4000-8000-000000000001';
const BACKUP = {
  formatVersion: 1,
  flights: [{ ...buildFlight().fields, id }],
  equipment: [{ ...getDefaultEquipmentFields('wing'), id, make: 'Acme', model: 'Kite 2' }],
  plans: [{ ...buildPlanFields(), id }],
};
const BACKUP_TEXT = JSON.stringify(BACKUP);

function readText(text) {
  return readBackup({ sizeBytes: text.length, readBytes: async () => Buffer.from(text) });
}

test('reads the flights, equipment and plans of an intact backup', async () => {
  expect(await readText(BACKUP_TEXT)).toEqual(BACKUP);
});

test('a mutated backup gives a result or an ImportError', async () => {
  const property = fc.asyncProperty(mutateText(BACKUP_TEXT), async (text) => {
    await readText(text).catch((error) => expect(error).toBeInstanceOf(ImportError));
  });

  await fc.assert(property, { seed: 1, numRuns: 2000 });
});
