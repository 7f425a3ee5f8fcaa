import { connectClient, createDatabase } from '../../apps/server/src/db/database';
import { friendships } from '../../apps/server/src/features/pilots/tables';
import type { ServerUnderTest, TestPilot } from './pilots';

/** Stores a friendship, accepted unless overrides says otherwise. */
export async function createFriendship(
  server: ServerUnderTest,
  requester: TestPilot,
  addressee: TestPilot,
  overrides: Partial<typeof friendships.$inferInsert> = {},
): Promise<void> {
  const client = await connectClient(server.environment.settings.DATABASE_URL);
  try {
    await createDatabase(client)
      .insert(friendships)
      .values({
        requesterId: requester.id,
        addresseeId: addressee.id,
        status: 'accepted',
        ...overrides,
      });
  } finally {
    await client.end();
  }
}
