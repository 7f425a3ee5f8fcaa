import { randomUUID } from 'node:crypto';

import {
  routes,
  type LandingStatus,
  type LiveFix,
  type LivePilot,
  type PositionReport,
  type SettingsFields,
} from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import { createFriendship } from './friendships';
import { requireSuccess } from './httpClient';
import { createPilot, patchRecord, type ServerUnderTest, type TestPilot } from './pilots';

type LiveShare = SettingsFields['liveShare'];

export interface FlyingGroup {
  /** Anna, with the phone number +33 6 12 34 56 78. */
  pilot: TestPilot;
  /** Ben, with the phone number +41 79 123 45 67. */
  retrieveMember: TestPilot;
  /** Cleo, who is not a retrieve member. */
  friend: TestPilot;
}

/** Returns the instant ageMs before now. */
export function getPastInstant(ageMs = 0): string {
  return formatInstant(Date.now() - ageMs);
}

export function buildPosition(overrides: Partial<PositionReport> = {}): PositionReport {
  const t = getPastInstant();
  return { t, lat: 46.51, lon: 7.92, altM: 2140, speedKmh: 32, state: 'flying', ...overrides };
}

export function setLiveShare(pilot: TestPilot, liveShare: LiveShare): Promise<void> {
  return patchRecord(pilot, `/settings/${pilot.id}`, { liveShare });
}

export async function createFlyingGroup(
  server: ServerUnderTest,
  liveShare: LiveShare,
): Promise<FlyingGroup> {
  const [pilot, retrieveMember, friend] = await Promise.all([
    createPilot(server, { displayName: 'Anna', phoneNumber: '+33 6 12 34 56 78' }),
    createPilot(server, { displayName: 'Ben', phoneNumber: '+41 79 123 45 67' }),
    createPilot(server, { displayName: 'Cleo' }),
  ]);
  await createFriendship(server, pilot, retrieveMember, { isAddresseeRetrieve: true });
  await createFriendship(server, pilot, friend);
  await setLiveShare(pilot, liveShare);
  return { pilot, retrieveMember, friend };
}

/** Returns the response's body. */
export async function publishPosition(
  pilot: TestPilot,
  overrides?: Partial<PositionReport>,
): Promise<unknown> {
  return requireSuccess(await pilot.client.post('/live/positions', buildPosition(overrides)));
}

/** Returns the pilot as the viewer's live map lists them, if it does. */
export async function fetchLivePilot(
  viewer: TestPilot,
  pilot: TestPilot,
): Promise<LivePilot | undefined> {
  const body = requireSuccess(await viewer.client.get('/live/pilots'));
  return routes.listLivePilots.response?.parse(body).find(({ id }) => id === pilot.id);
}

/** Returns the SOS's id. */
export async function sendSos(
  pilot: TestPilot,
  { id = randomUUID(), fix = buildPosition() }: { id?: string; fix?: LiveFix | null } = {},
): Promise<string> {
  requireSuccess(await pilot.client.put(`/sos/${id}`, { pressedAt: getPastInstant(), fix }));
  return id;
}

/** Returns the report's path. */
export async function sendLandingReport(
  pilot: TestPilot,
  status: LandingStatus,
  reportedAt = getPastInstant(),
): Promise<string> {
  const path = `/landing-reports/${randomUUID()}`;
  requireSuccess(await pilot.client.put(path, { status, reportedAt }));
  return path;
}
