import {
  DEFAULT_PROFILE_FIELDS,
  DEFAULT_SETTINGS_FIELDS,
  entityTypes,
} from '@flight-logger/contract';

import type { Database } from '../../db/database';
import { recordChange } from '../sync/revisions';
import { profiles, settings } from './tables';

/** Creates the empty profile and the default settings, unless the pilot has them. */
export async function createProfile(
  transaction: Database,
  pilotId: string,
  createdAt: string,
): Promise<void> {
  const insertion = await transaction
    .insert(profiles)
    .values({ id: pilotId, createdAt, ...DEFAULT_PROFILE_FIELDS })
    .onConflictDoNothing();
  if (insertion.rowCount === 0) {
    return;
  }
  await transaction.insert(settings).values({ id: pilotId, ...DEFAULT_SETTINGS_FIELDS });
  await recordChange(transaction, entityTypes.profiles, { pilotId, id: pilotId });
  await recordChange(transaction, entityTypes.settings, { pilotId, id: pilotId });
}
