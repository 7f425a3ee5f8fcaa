import { randomUUID } from 'node:crypto';

import { getDefaultEquipmentFields } from '@flight-logger/contract';

import { sendCodeJob } from '../../apps/server/src/features/accounts/jobs';
import { deleteTrackFileJob } from '../../apps/server/src/features/flights/jobDefinitions';
import { enqueueJob } from '../../apps/server/src/jobs/job';
import { createCompetition, joinCompetition } from './competitions';
import { createFlight } from './flights';
import { requireSuccess } from './httpClient';
import {
  createFlyingGroup,
  publishPosition,
  sendLandingReport,
  sendSos,
  setLiveShare,
} from './live';
import { patchRecord, type TestPilot } from './pilots';
import { createPlan } from './plans';
import { registerPushTokens } from './push';
import { createSite } from './sites';
import type { TestServer } from './testServer';
import { createTracker, sendTrackerFix } from './trackers';

interface PopulatedAccount {
  pilot: TestPilot;
  /** Texts that identify the pilot wherever they occur. */
  identifiers: string[];
}

export async function requestDeletion(pilot: TestPilot): Promise<void> {
  requireSuccess(await pilot.client.post('/deletion-requests', { confirmation: 'DELETE' }));
}

async function addLiveData(pilot: TestPilot, friend: TestPilot): Promise<void> {
  await registerPushTokens(pilot);
  await publishPosition(pilot);
  await sendSos(pilot);
  await sendLandingReport(pilot, 'need_lift');
  requireSuccess(await pilot.client.post('/follow-links', { label: 'Family', durationHours: 24 }));

  await setLiveShare(friend, 'friends');
  requireSuccess(
    await friend.client.put(`/friendships/${pilot.id}/retrieve`, { isRetrieve: true }),
  );
  requireSuccess(await pilot.client.put(`${await sendLandingReport(friend, 'need_lift')}/driver`));
  requireSuccess(await pilot.client.put(`/sos/${await sendSos(friend)}/seen`));
}

async function addSites(pilot: TestPilot, friend: TestPilot): Promise<void> {
  await createSite(pilot);
  const site = await createSite(friend, { name: 'Semnoz', lat: 45.7966, lon: 6.1033 });
  requireSuccess(await pilot.client.put(`${site.path}/confirmation`));
}

async function addCompetition(
  pilot: TestPilot,
  friend: TestPilot,
  flightId: string,
): Promise<void> {
  const competition = await createCompetition(pilot);
  await joinCompetition(competition, pilot, friend);
  requireSuccess(
    await pilot.client.put(`${competition.path}/exclusions/${flightId}`, { reason: 'Airspace' }),
  );
}

async function addWaitingJobs({ database }: TestServer, { id, email }: TestPilot): Promise<void> {
  const options = { runAt: '2199-01-01T00:00:00Z' };
  await enqueueJob(database, sendCodeJob, { email, purpose: 'reset_password' }, options);
  await enqueueJob(database, deleteTrackFileJob, { pilotId: id, id: randomUUID() }, options);
}

/** Creates a pilot with a row in every table that can hold one. Call it once for each server. */
export async function createPopulatedAccount(server: TestServer): Promise<PopulatedAccount> {
  const { pilot, retrieveMember: friend } = await createFlyingGroup(server, 'friends');
  const profile = { displayName: 'Zenobia Quill', phoneNumber: '+44 7700 900123' };
  await patchRecord(pilot, `/profiles/${pilot.id}`, profile);
  const flight = await createFlight(pilot, { visibility: 'public' });
  const planId = await createPlan(pilot, { published: true });
  const wingId = randomUUID();
  const fields = { ...getDefaultEquipmentFields('wing'), model: 'Alpha' };
  requireSuccess(
    await pilot.client.put(`/equipment/${wingId}`, { fields, updatedAt: {}, sequenceNumber: 1 }),
  );
  requireSuccess(await server.client.post('/auth/request-password-reset', { email: pilot.email }));
  await addLiveData(pilot, friend);
  await addSites(pilot, friend);
  await addCompetition(pilot, friend, flight.id);
  const tracker = await createTracker(pilot);
  requireSuccess(await sendTrackerFix(server, tracker));
  await addWaitingJobs(server, pilot);
  await server.waitForJobs();
  return {
    pilot,
    identifiers: [
      pilot.id,
      pilot.email,
      ...Object.values(profile),
      flight.id,
      planId,
      wingId,
      tracker.id,
      tracker.deviceId,
    ],
  };
}
