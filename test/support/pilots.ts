import { randomUUID } from 'node:crypto';

import {
  sessionTokensSchema,
  type ProfileFields,
  type SessionTokens,
} from '@flight-logger/contract';

import { HttpClient, requireSuccess, type HttpResponse } from './httpClient';
import type { TestEnvironment } from './testEnvironment';

export const TEST_PASSWORD = 'cloudbase at 3000';

/** A server in this process or in another. */
export interface ServerUnderTest {
  url: string;
  environment: TestEnvironment;
}

export interface TestPilot {
  id: string;
  email: string;
  tokens: SessionTokens;
  client: HttpClient;
}

export function createEmail(): string {
  return `${randomUUID()}@pilots.example`;
}

export async function takeCode(
  server: ServerUnderTest,
  email: string,
): Promise<string | undefined> {
  const mail = await server.environment.takeMail(email);
  return /\b\d{6}\b/.exec(mail.text)?.[0];
}

function createSignedInPilot(
  server: ServerUnderTest,
  email: string,
  response: HttpResponse,
): TestPilot {
  const tokens = sessionTokensSchema.parse(requireSuccess(response));
  const client = new HttpClient(server.url, { Authorization: `Bearer ${tokens.accessToken}` });
  return { id: tokens.pilotId, email, tokens, client };
}

/** Starts another session, for a second device or after the server's clock has advanced. */
export async function signInPilot(
  server: ServerUnderTest,
  { email }: { email: string },
): Promise<TestPilot> {
  const credentials = { email, password: TEST_PASSWORD };
  const response = await new HttpClient(server.url).post('/auth/sign-in', credentials);
  return createSignedInPilot(server, email, response);
}

/** Edits a synced record now, such as `/settings/${pilot.id}`. */
export async function patchRecord(pilot: TestPilot, path: string, fields: object): Promise<void> {
  requireSuccess(await pilot.client.patch(path, { fields, updatedAt: {} }));
}

/** Signs up and verifies a new pilot through the API. */
export async function createPilot(
  server: ServerUnderTest,
  profile?: Partial<ProfileFields>,
): Promise<TestPilot> {
  const client = new HttpClient(server.url);
  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  requireSuccess(await client.post('/auth/sign-up', credentials));
  const code = await takeCode(server, credentials.email);
  const response = await client.post('/auth/verify-email', { ...credentials, code });
  const pilot = createSignedInPilot(server, credentials.email, response);
  if (profile) {
    await patchRecord(pilot, `/profiles/${pilot.id}`, profile);
  }
  return pilot;
}
