import { parseIgc } from '@flight-logger/core';
import { afterAll, describe, expect, test } from 'vitest';

import { playTrack } from '../../dev/fakes/playTrack';
import { createBackgroundPhone } from '../support/backgroundPhone';
import { createFlyingGroup, fetchLivePilot } from '../support/live';
import { startServerProcess } from '../support/serverProcess';
import { createTestEnvironment } from '../support/testEnvironment';

const environment = await createTestEnvironment();
const server = await startServerProcess(environment);
afterAll(async () => {
  await server.kill();
  await environment.destroy();
});

const ALL_PATHS = /./;

async function startRecording(liveShare = 'friends', settings = {}) {
  const group = await createFlyingGroup(server, liveShare);
  const phone = await createBackgroundPhone(server, group.pilot);
  await phone.updateSettings(settings);
  await phone.startRecording();
  return { ...group, phone };
}

async function startFlight(liveShare = 'friends') {
  const group = await startRecording(liveShare);
  await group.phone.moveLevel(30);
  group.phone.sentPositions.length = 0;
  return group;
}

function getIntervalsS(positions) {
  const timesS = positions.map(({ t }) => Date.parse(t) / 1000);
  return timesS.slice(1).map((timeS, index) => timeS - timesS[index]);
}

function getStates(phone) {
  return [...new Set(phone.sentPositions.map(({ state }) => state))];
}

describe('in flight', () => {
  test('sends nothing before takeoff', async () => {
    const { phone } = await startRecording();

    await phone.standStill(120);

    expect(phone.sentPositions).toEqual([]);
  });

  test('sends a position every 10 s', async () => {
    const { phone } = await startFlight();

    await phone.moveLevel(40);

    expect(getIntervalsS(phone.sentPositions)).toEqual([10, 10, 10]);
  });

  test('a viewer gets the altitude above sea level and the ground speed', async () => {
    const { pilot, friend } = await startFlight();

    const { position } = await fetchLivePilot(friend, pilot);

    expect(position).toMatchObject({ altM: 950, speedKmh: 36, state: 'flying' });
  });

  test('does not send a position jump', async () => {
    const { phone } = await startFlight();
    const timeMs = Date.parse(phone.lastFixAt) + 10_000;

    await playTrack(phone.services, [{ timeMs, lat: 10, lon: 10, gpsAltM: 950 }]);

    expect(phone.sentPositions).toEqual([]);
  });

  test('sends only the newest position when the network returns', async () => {
    const { phone } = await startFlight();
    phone.services.network.setOnline(false);
    await phone.moveLevel(125);

    phone.services.network.setOnline(true);
    await phone.waitForResponses();

    expect(phone.sentPositions.map(({ t }) => t)).toEqual([phone.lastFixAt]);
  });

  test('continues after the clock is set back', async () => {
    const { phone } = await startFlight();
    phone.setClockBack(3_600_000);

    await phone.moveLevel(30);

    expect(getIntervalsS(phone.sentPositions)).toEqual([10, 10]);
  });

  test('continues after a restart', async () => {
    const { phone } = await startFlight();

    phone.restart();
    await phone.moveLevel(30);

    expect(phone.sentPositions.map(({ state }) => state)).toEqual(['flying', 'flying', 'flying']);
  });

  test('ends at sign-out', async () => {
    const { phone } = await startFlight();

    phone.runtime.session.signOut();
    await phone.moveLevel(30);

    expect(phone.sentPositions).toEqual([]);
  });
});

describe('a server that never responds', () => {
  test('does not delay the recording', async () => {
    const { phone } = await startRecording();
    phone.unresponsivePaths = ALL_PATHS;

    await phone.moveLevel(120);

    const { recorder } = phone.runtime;
    const recordingId = recorder.store.getState().recording.id;
    const [{ flightId }] = await recorder.saveRecording(phone.account, recordingId);
    const text = new TextDecoder().decode(await phone.account.tracks.loadFile(flightId));
    expect(parseIgc(text).points).toHaveLength(120);
  });

  test('does not block later positions', async () => {
    const { phone } = await startFlight();
    phone.unresponsivePaths = ALL_PATHS;
    await phone.moveLevel(15);

    phone.unresponsivePaths = undefined;
    await phone.moveLevel(21);

    expect(getStates(phone)).toEqual(['flying']);
  });
});

describe('settings', () => {
  test('sends nothing with sharing off', async () => {
    const { phone } = await startRecording('off');

    await phone.moveLevel(60);
    await phone.standStill(180);

    expect(phone.sentPositions).toEqual([]);
  });

  test('starts when an audience is chosen in flight', async () => {
    const { phone } = await startFlight('off');

    await phone.updateSettings({ liveShare: 'retrieve' });

    expect(getStates(phone)).toEqual(['flying']);
  });

  test.each(['off', 'retrieve'])(
    'sends nothing while a change to %s is unsynced',
    async (liveShare) => {
      const { phone } = await startFlight('friends');
      phone.failingPaths = /^\/settings/;

      await phone.updateSettings({ liveShare });
      await phone.moveLevel(30);
      phone.restart();
      await phone.moveLevel(30);

      expect(phone.sentPositions).toEqual([]);
    },
  );

  test('resumes for the narrower audience after its sync request has hung', async () => {
    const { phone, pilot, friend } = await startFlight('friends');
    phone.unresponsivePaths = /^\/settings/;
    await phone.updateSettings({ liveShare: 'retrieve' });

    phone.unresponsivePaths = undefined;
    await phone.moveLevel(30);

    expect(getStates(phone)).toEqual(['flying']);
    expect(await fetchLivePilot(friend, pilot)).toBeUndefined();
  });

  test('sends nothing at takeoff with auto-share off', async () => {
    const { phone } = await startRecording('friends', { autoShareOnTakeoff: false });

    await phone.moveLevel(60);
    await phone.standStill(180);

    expect(phone.sentPositions).toEqual([]);
  });

  test('starts on a tap with auto-share off', async () => {
    const { phone } = await startRecording('friends', { autoShareOnTakeoff: false });
    await phone.moveLevel(60);

    phone.live.startSharing();

    expect(getStates(phone)).toEqual(['flying']);
  });

  test('Stop sharing deletes the positions, also when tapped with no signal', async () => {
    const { phone, pilot, friend } = await startFlight();
    phone.failingPaths = ALL_PATHS;
    phone.live.stopSharing();
    await phone.moveLevel(5);

    phone.failingPaths = undefined;
    await phone.moveLevel(30);

    expect((await fetchLivePilot(friend, pilot)).position).toBeNull();
  });
});

describe('after landing', () => {
  test('sends a position every 60 s for 30 min, also after Stop and a restart', async () => {
    const { phone } = await startFlight();
    const touchdownMs = Date.parse(phone.lastFixAt);
    await phone.standStill(120);
    await phone.stopRecording();
    phone.restart();
    phone.sentPositions.length = 0;

    await phone.standStill(35 * 60);

    expect(new Set(getIntervalsS(phone.sentPositions))).toEqual(new Set([60]));
    const lastSentMs = Date.parse(phone.sentPositions.at(-1).t);
    expect(Math.floor((lastSentMs - touchdownMs) / 60_000)).toBe(29);
  });

  test('turns location updates off after 30 min', async () => {
    const { phone } = await startFlight();
    await phone.stopRecording();

    await phone.standStill(31 * 60);

    expect(phone.services.location.isUpdating).toBe(false);
  });

  test('Stop before a detected landing reports the pilot as landed', async () => {
    const { phone, pilot, friend } = await startFlight();

    await phone.stopRecording();
    await phone.standStill(1);

    expect((await fetchLivePilot(friend, pilot)).position.state).toBe('landed');
  });

  test('asks the pilot whether they are OK', async () => {
    const { phone } = await startFlight();

    await phone.standStill(120);

    const notification = phone.services.localNotifications.notificationById.get('landing-response');
    expect(notification.title).toBe('Are you OK?');
  });

  test('the drive home does not restart sharing', async () => {
    const { phone } = await startFlight();
    await phone.standStill(31 * 60);
    phone.sentPositions.length = 0;

    await phone.moveLevel(120);
    phone.restart();
    await phone.moveLevel(120);

    expect(phone.sentPositions).toEqual([]);
  });

  test('flight evidence restarts sharing', async () => {
    const { phone } = await startFlight();
    await phone.standStill(300);

    await phone.descendSteeply(90);

    expect(phone.sentPositions.at(-1).state).toBe('flying');
  });

  test('a tap restarts sharing with no flight evidence', async () => {
    const { phone } = await startFlight();
    await phone.standStill(300);
    await phone.moveLevel(30);

    phone.live.startSharing();
    await phone.moveLevel(1);

    expect(phone.sentPositions.at(-1).state).toBe('flying');
  });

  test('a wing that was only hovering is flying again', async () => {
    const { phone } = await startFlight();
    await phone.standStill(80);
    expect(phone.sentPositions.at(-1).state).toBe('landed');

    await phone.moveLevel(20);

    expect(phone.sentPositions.at(-1).state).toBe('flying');
  });

  test('a phone that died in flight sends nothing when it is opened hours later', async () => {
    const { phone } = await startFlight();
    phone.runtime.stop();
    phone.services.clock.advanceTime(3 * 3_600_000);

    phone.restart();
    await phone.waitForResponses();

    expect(phone.services.location.isUpdating).toBe(false);
  });
});
