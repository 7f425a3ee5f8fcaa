import type { ServerContext } from '../../apps/server/src/context';
import {
  profileRepository,
  settingsRepository,
} from '../../apps/server/src/features/profile/repository';
import { stampFields } from '../../apps/server/src/features/sync/conflicts';
import { patchEntity } from '../../apps/server/src/features/sync/writes';
import type { DemoPilots } from '.';

/** Pilots A, B and C share with their friends. Their numbers are from a range reserved for fiction. */
export async function seedLiveSharing(
  { database, clock }: ServerContext,
  { otherIds }: DemoPilots,
): Promise<void> {
  for (const [pilotIndex, id] of otherIds.slice(0, 3).entries()) {
    const key = { pilotId: id, id };
    const settings = stampFields({ liveShare: 'friends' as const }, clock.getTimeMs());
    const profile = stampFields({ phoneNumber: `+44 7700 90000${pilotIndex}` }, clock.getTimeMs());
    await patchEntity(database, settingsRepository, key, settings);
    await patchEntity(database, profileRepository, key, profile);
  }
}
