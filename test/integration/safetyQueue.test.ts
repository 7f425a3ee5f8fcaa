import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createBackgroundPhone, unfreezeTimers } from '../support/backgroundPhone';
import { createFriendship } from '../support/friendships';
import { createFlyingGroup, fetchLivePilot, sendLandingReport, sendSos } from '../support/live';
import { createPilot } from '../support/pilots';
import { startServerProcess } from '../support/serverProcess';
import { createTestEnvironment } from '../support/testEnvironment';

const environment = await createTestEnvironment();
const server = await startServerProcess(environment);
afterAll(async () => {
  await server.kill();
  await environment.destroy();
});

const ALL_PATHS = /./;

async function createGroup(liveShare) {
  const group = await createFlyingGroup(server, liveShare);
  return { ...group, phone: await createBackgroundPhone(server, group.pilot) };
}

async function createLandedGroup() {
  const group = await createGroup('friends');
  await group.phone.startRecording();
  await group.phone.moveLevel(30);
  await group.phone.stopRecording();
  await group.phone.standStill(5);
  return group;
}

describe('SOS', () => {
  test('pressed offline reaches every retrieve member after app and server restarts', async () => {
    const firstServer = await startServerProcess(environment);
    onTestFinished(() => firstServer.kill());
    const { pilot, retrieveMember } = await createFlyingGroup(server, 'off');
    const secondMember = await createPilot(server);
    await createFriendship(server, pilot, secondMember, { isAddresseeRetrieve: true });
    const phone = await createBackgroundPhone(firstServer, pilot);
    phone.failingPaths = ALL_PATHS;
    phone.live.raiseSos();
    await firstServer.kill();
    phone.restart();
    phone.failingPaths = undefined;
    await phone.standStill(10);
    unfreezeTimers();

    const secondServer = await startServerProcess(environment, { PORT: firstServer.port });
    onTestFinished(() => secondServer.kill());
    await phone.standStill(10);

    for (const member of [retrieveMember, secondMember]) {
      expect((await fetchLivePilot(member, pilot)).position.state).toBe('sos');
      expect((await environment.takeMail(member.email)).subject).toBe('SOS from Anna');
    }
  }, 180_000);

  test.each(['failingPaths', 'unresponsivePaths'])(
    'is retried with timers frozen after %s',
    async (fault) => {
      const { phone, pilot, retrieveMember } = await createGroup('off');
      phone[fault] = ALL_PATHS;
      phone.live.raiseSos();
      await phone.standStill(90);

      phone[fault] = undefined;
      await phone.standStill(21);

      expect((await fetchLivePilot(retrieveMember, pilot)).position.state).toBe('sos');
    },
  );

  test.each(['denied', 'approximate'])(
    'is sent with no fix when location is %s',
    async (access) => {
      const { phone, pilot, retrieveMember } = await createGroup('off');
      phone.services.location.access = access;

      phone.live.raiseSos();
      await phone.waitForResponses();

      const expectedPilot = { position: null, sos: { seenBy: [] } };
      expect(await fetchLivePilot(retrieveMember, pilot)).toMatchObject(expectedPilot);
    },
  );

  test('is sent when the disk is full', async () => {
    const { phone, pilot, retrieveMember } = await createGroup('off');
    vi.spyOn(phone.services.keyValueStore, 'setItem').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    phone.live.raiseSos();
    await phone.waitForResponses();

    expect((await fetchLivePilot(retrieveMember, pilot)).position.state).toBe('sos');
  });

  test('moves with the pilot', async () => {
    const { phone, pilot, retrieveMember } = await createGroup('off');
    phone.live.raiseSos();

    await phone.moveLevel(70);

    // 600 m north of the takeoff at 45.8533.
    expect((await fetchLivePilot(retrieveMember, pilot)).position.lat).toBeCloseTo(45.8587, 3);
  });

  test('has the current position after the clock is set back', async () => {
    const { phone, pilot, retrieveMember } = await createGroup('off');
    await phone.startRecording();
    await phone.moveLevel(30);
    phone.setClockBack(3_600_000);
    await phone.moveLevel(30);

    phone.live.raiseSos();
    await phone.waitForResponses();

    // 600 m north of the takeoff at 45.8533.
    expect((await fetchLivePilot(retrieveMember, pilot)).position.lat).toBeCloseTo(45.8587, 3);
  });

  test('shows no position to other friends when the pilot is not sharing', async () => {
    const { phone, pilot, friend } = await createGroup('friends');

    phone.live.raiseSos();
    await phone.standStill(130);

    expect(await fetchLivePilot(friend, pilot)).toMatchObject({ position: null, sos: null });
  });

  test('keeps positions going past 30 min after landing', async () => {
    const { phone } = await createLandedGroup();
    phone.live.raiseSos();
    await phone.standStill(31 * 60);
    phone.sentPositions.length = 0;

    await phone.standStill(120);

    expect(phone.sentPositions).toHaveLength(2);
  });

  test('has its cancellation delivered after a restart', async () => {
    const { phone, pilot, retrieveMember } = await createGroup('friends');
    phone.live.raiseSos();
    await phone.waitForResponses();
    phone.failingPaths = ALL_PATHS;
    phone.live.cancelSos();
    phone.restart();

    phone.failingPaths = undefined;
    await phone.standStill(10);

    expect((await fetchLivePilot(retrieveMember, pilot)).sos).toBeNull();
    expect(phone.services.location.isUpdating).toBe(false);
  });

  test('from another device can be cancelled on this one', async () => {
    const { phone, pilot, retrieveMember } = await createGroup('friends');
    await sendSos(pilot);
    await phone.live.refreshViews();
    await phone.waitForResponses();

    phone.live.cancelSos();
    await phone.waitForResponses();

    expect((await fetchLivePilot(retrieveMember, pilot)).sos).toBeNull();
  });

  test('ends on this phone when it is cancelled on another', async () => {
    const { phone, pilot } = await createGroup('off');
    phone.live.raiseSos();
    await phone.waitForResponses();

    await pilot.client.delete(`/sos/${phone.live.sos.store.getState().sos.id}`);
    await phone.standStill(70);

    expect(phone.services.location.isUpdating).toBe(false);
  });

  test('is not ended by a status that was requested before it arrived', async () => {
    const { phone } = await createGroup('off');
    let resolveResponse;
    const slowResponse = new Promise((resolve) => (resolveResponse = resolve));
    const update = phone.live.status.updateFrom(() => slowResponse);
    phone.live.raiseSos();
    await phone.waitForResponses();

    resolveResponse({ sos: null });
    await update;

    expect(phone.live.sos.store.getState().sos).toBeDefined();
  });
});

describe('landing report', () => {
  test('made offline is delivered after a restart, past the 30 min', async () => {
    const { phone, pilot, friend } = await createLandedGroup();
    phone.failingPaths = ALL_PATHS;
    phone.live.reportLanding('ok');
    phone.restart();
    await phone.standStill(40 * 60);

    phone.failingPaths = undefined;
    await phone.standStill(15);

    expect((await fetchLivePilot(friend, pilot)).landingReport.status).toBe('ok');
  });

  test('saying OK waits during an SOS, and is delivered after its cancellation', async () => {
    const { phone, pilot, friend } = await createLandedGroup();
    phone.failingPaths = ALL_PATHS;
    phone.live.reportLanding('ok');
    phone.live.raiseSos();
    await phone.waitForResponses();
    phone.failingPaths = undefined;
    await phone.standStill(30);
    expect(phone.live.reports.report.isDelivered).toBe(false);

    phone.live.cancelSos();
    await phone.standStill(15);

    expect((await fetchLivePilot(friend, pilot)).landingReport.status).toBe('ok');
  });

  test.each([
    { movement: 'moveLevel', expectedStatus: 'need_lift' },
    { movement: 'descendSteeply', expectedStatus: undefined },
  ])(
    'asking for a lift is $expectedStatus after $movement in a new recording',
    async ({ movement, expectedStatus }) => {
      const { phone } = await createGroup('friends');
      phone.live.reportLanding('need_lift');
      await phone.startRecording();

      await phone[movement](90);

      expect(phone.live.reports.report?.status).toBe(expectedStatus);
    },
  );

  test('waits while a narrower audience is unsynced', async () => {
    const { phone, pilot, friend } = await createLandedGroup();
    phone.failingPaths = /^\/settings/;
    await phone.updateSettings({ liveShare: 'retrieve' });

    phone.live.reportLanding('need_lift');
    await phone.standStill(30);

    expect((await fetchLivePilot(friend, pilot)).landingReport).toBeNull();
  });

  test('asking for a lift keeps positions going past 30 min', async () => {
    const { phone } = await createLandedGroup();
    phone.live.reportLanding('need_lift');
    await phone.standStill(31 * 60);
    phone.sentPositions.length = 0;

    await phone.standStill(120);

    expect(phone.sentPositions).toHaveLength(2);
  });

  test('asking for a lift shares a position with no recording', async () => {
    const { phone, pilot, retrieveMember } = await createGroup('retrieve');

    phone.live.reportLanding('need_lift');
    await phone.standStill(5);

    expect((await fetchLivePilot(retrieveMember, pilot)).position.state).toBe('landed');
  });

  test("asking for a lift on another device does not share this one's position", async () => {
    const { phone, pilot } = await createGroup('friends');

    await sendLandingReport(pilot, 'need_lift');
    await phone.live.refreshViews();
    await phone.standStill(70);

    expect(phone.sentPositions).toEqual([]);
  });

  test("a driver's pickup ends the positions", async () => {
    const { phone, retrieveMember } = await createLandedGroup();
    phone.live.reportLanding('need_lift');
    await phone.standStill(5);

    await retrieveMember.client.put(`/landing-reports/${phone.live.reports.report.id}/pickup`);
    await phone.standStill(65);

    expect(phone.services.location.isUpdating).toBe(false);
  });
});
