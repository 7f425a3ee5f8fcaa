import type { ProfileFields } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import type { ServerContext } from '../../apps/server/src/context';
import { hashPassword } from '../../apps/server/src/features/accounts/passwords';
import { accounts } from '../../apps/server/src/features/accounts/tables';
import { createProfile } from '../../apps/server/src/features/profile/queries';
import { profileRepository } from '../../apps/server/src/features/profile/repository';
import { patchEntity } from '../../apps/server/src/features/sync/writes';
import { stampFields } from '../../apps/server/src/features/sync/conflicts';

export const DEMO_EMAIL = 'demo@flight-logger.example';
export const DEMO_PASSWORD = 'cloudbase';

/** Creates a verified pilot with the demo password, and returns their id. */
export async function seedPilot(
  context: ServerContext,
  email: string,
  profile: Partial<ProfileFields>,
): Promise<string> {
  const { database, clock } = context;
  const createdAt = formatInstant(clock.getTimeMs());
  const [{ id }] = await database
    .insert(accounts)
    .values({ email, passwordHash: await hashPassword(DEMO_PASSWORD), isVerified: true, createdAt })
    .returning();
  await createProfile(database, id, createdAt);
  await patchEntity(
    database,
    profileRepository,
    { pilotId: id, id },
    stampFields(profile, clock.getTimeMs()),
  );
  return id;
}
