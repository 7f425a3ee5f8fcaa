import type { ServerContext } from '../../apps/server/src/context';
import { friendships } from '../../apps/server/src/features/pilots/tables';
import type { DemoPilots } from '.';

/** A, B and C are Demo's friends, A and B also retrieve both ways, D has asked and E is a stranger. */
export async function seedFriendships(
  context: ServerContext,
  { demoId, otherIds: [pilotAId, pilotBId, pilotCId, pilotDId] }: DemoPilots,
): Promise<void> {
  const mutualRetrieve = { isRequesterRetrieve: true, isAddresseeRetrieve: true };
  await context.database.insert(friendships).values([
    { requesterId: demoId, addresseeId: pilotAId, status: 'accepted', ...mutualRetrieve },
    { requesterId: pilotBId, addresseeId: demoId, status: 'accepted', ...mutualRetrieve },
    { requesterId: demoId, addresseeId: pilotCId, status: 'accepted' },
    { requesterId: pilotDId, addresseeId: demoId, status: 'pending' },
  ]);
}
