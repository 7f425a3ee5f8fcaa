import type { Route } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import { startSession } from '../../apps/server/src/features/accounts/sessions';
import { accounts } from '../../apps/server/src/features/accounts/tables';
import { friendships } from '../../apps/server/src/features/pilots/tables';
import { createProfile } from '../../apps/server/src/features/profile/queries';
import type { HttpClient, HttpResponse } from './httpClient';
import { createEmail, type TestPilot } from './pilots';
import type { TestServer } from './testServer';

interface Roles {
  anonymous: Pick<TestPilot, 'client'>;
  stranger: TestPilot;
  blocked: TestPilot;
  friend: TestPilot;
  retrieveMember: TestPilot;
  owner: TestPilot;
}

interface AccessRequest {
  params?: Record<string, unknown>;
  query?: Record<string, string>;
  body?: unknown;
  /** For a route that rejects a wrong credential with a status other than 401 or 404. */
  denialStatus?: number;
  /** For a route that succeeds for everyone: whether it showed or changed the owner's data. */
  hasReachedData?(response: HttpResponse): boolean | Promise<boolean>;
}

/** Skips the password hash and the mail of a sign-up, since each route gets five new pilots. */
async function insertPilot({ database, context, client }: TestServer): Promise<TestPilot> {
  const email = createEmail();
  const createdAt = formatInstant(Date.now());
  const [{ id }] = await database
    .insert(accounts)
    .values({ email, passwordHash: '', isVerified: true, createdAt })
    .returning();
  await database.transaction((transaction) => createProfile(transaction, id, createdAt));
  const tokens = await startSession(context, id);
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  return { id, email, tokens, client: client.withHeaders(headers) };
}

/** The roles are in order of increasing rights, so a permitted deletion comes after the denied ones. */
export async function createRoles(server: TestServer): Promise<Roles> {
  const [stranger, blocked, friend, retrieveMember, owner] = await Promise.all(
    Array.from({ length: 5 }, () => insertPilot(server)),
  );
  const requesterId = owner.id;
  await server.database.insert(friendships).values([
    { requesterId, addresseeId: blocked.id, status: 'blocked' },
    { requesterId, addresseeId: friend.id, status: 'accepted' },
    { requesterId, addresseeId: retrieveMember.id, status: 'accepted', isAddresseeRetrieve: true },
  ]);
  return { anonymous: server, stranger, blocked, friend, retrieveMember, owner };
}

/** Returns 'granted', 'denied', or the status of any other error, so that a bad request is no denial. */
export async function getAccessOutcome(
  client: HttpClient,
  route: Route,
  request: AccessRequest,
): Promise<'granted' | 'denied' | number> {
  const path = route.path.replace(/:(\w+)/g, (_, name) => String(request.params?.[name]));
  const url = `${path}?${new URLSearchParams(request.query)}`;
  const response = await client.send(route.method.toUpperCase(), url, route.body && request.body);
  if (response.status >= 300) {
    return [401, 404, request.denialStatus].includes(response.status) ? 'denied' : response.status;
  }
  return ((await request.hasReachedData?.(response)) ?? true) ? 'granted' : 'denied';
}
