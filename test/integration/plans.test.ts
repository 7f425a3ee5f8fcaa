import { DAY_MS, HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { describe, expect, test, vi } from 'vitest';

import { getTaskFields } from '../../apps/mobile/src/features/plans/planCollection';
import { removeTurnpoint, updateTurnpoint } from '../../apps/mobile/src/features/plans/taskEdits';
import { getTaskFinalGlide } from '../../apps/mobile/src/features/taskNavigation/finalGlide';
import { playTrack } from '../../dev/fakes/playTrack';
import { createStraightTrack } from '../../dev/simulator';
import { createPosition, createRaceSettings } from '../../packages/core/src/tasks/testFactories';
import { createPhone } from '../support/createPhone';
import { createPilot } from '../support/pilots';
import { PLAN_DETAILS, STRAIGHT_TASK } from '../support/plans';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const pilot = await createPilot(server);

describe('sync', () => {
  test('sends a plan saved offline to a second phone', async () => {
    const phone = await createPhone(server, pilot);
    phone.services.network.setOnline(false);
    const planId = phone.account.data.plans.createPlan(PLAN_DETAILS, STRAIGHT_TASK);

    phone.services.network.setOnline(true);
    await phone.account.synchronize();

    const secondPhone = await createPhone(server, pilot);
    expect(secondPhone.account.data.plans.get(planId)).toMatchObject(STRAIGHT_TASK);
  });

  test("keeps an unsent task's distance when the server's older plan arrives", async () => {
    const { plans } = (await createPhone(server, pilot)).account.data;
    const id = plans.createPlan(PLAN_DETAILS, STRAIGHT_TASK);
    const olderPlan = plans.get(id);
    plans.update(id, getTaskFields(removeTurnpoint(STRAIGHT_TASK, 2)));

    plans.applyPulledChange({ entityType: 'plans', id, entity: olderPlan, updatedAt: {} });

    expect(plans.get(id).optimisedDistanceM).toBe(9600);
  });
});

describe('navigation', () => {
  const getNavigation = (phone) =>
    phone.runtime.taskNavigation.getPilotNavigation(phone.account.pilotId);
  const getLoadedTask = (phone) => getNavigation(phone).store.getState().loadedTask;
  const getNextName = (phone) => getLoadedTask(phone).guidance.nextTurnpoint.name;

  async function startRecording(phone) {
    phone.runtime.recorder.startRecording(phone.account.pilotId);
    await phone.runtime.location.requestAccess();
  }

  /** Flies along STRAIGHT_TASK at 10 m/s. */
  function flyEast(phone, fromEastM, toEastM) {
    const points = createStraightTrack({
      start: { ...createPosition(fromEastM, 0), altM: 1500 },
      startMs: phone.services.clock.getTimeMs() + 1000,
      durationMs: (toEastM - fromEastM) * 100,
      speedKmh: 36,
      bearingDeg: 90,
    });
    return playTrack(phone.services, points);
  }

  async function startTask() {
    const phone = await createPhone(server, pilot);
    const planId = phone.account.data.plans.createPlan(PLAN_DETAILS, STRAIGHT_TASK);
    getNavigation(phone).loadPlan(planId);
    await startRecording(phone);
    await flyEast(phone, 0, 200);
    return { phone, planId };
  }

  async function passRidge() {
    const { phone, planId } = await startTask();
    await flyEast(phone, 210, 11_000);
    return { phone, planId };
  }

  test('advances with a chime when a cylinder is reached', async () => {
    const { phone } = await startTask();
    await flyEast(phone, 210, 9500);
    phone.services.varioAudio.chimeCount = 0;

    await flyEast(phone, 9520, 9700);

    expect(getNextName(phone)).toBe('Lake');
    expect(phone.services.varioAudio.chimeCount).toBe(1);
  });

  test('keeps the progress across a restart', async () => {
    const { phone } = await passRidge();

    phone.restart();
    await flyEast(phone, 11_020, 11_100);

    expect(getNextName(phone)).toBe('Lake');
  });

  test('keeps a manual step across a restart', async () => {
    const { phone } = await startTask();

    getNavigation(phone).selectNextTurnpoint();
    phone.restart();

    expect(getNextName(phone)).toBe('Lake');
  });

  test('keeps the progress when the loaded plan is loaded again', async () => {
    const { phone, planId } = await passRidge();

    getNavigation(phone).loadPlan(planId);

    expect(getNextName(phone)).toBe('Lake');
  });

  test('starts the task again in the next recording', async () => {
    const { phone } = await passRidge();
    const { recorder } = phone.runtime;
    recorder.deleteRecording(phone.account.data, recorder.store.getState().recording.id);

    await startRecording(phone);
    await flyEast(phone, 0, 200);

    expect(getNextName(phone)).toBe('Ridge');
  });

  test('starts the task again on the day after the app was killed in flight', async () => {
    const { phone } = await passRidge();
    phone.services.clock.advanceTime(DAY_MS);
    phone.restart();

    await startRecording(phone);
    await flyEast(phone, 0, 200);

    expect(getNextName(phone)).toBe('Ridge');
  });

  test('starts the task again when one recording runs through the night', async () => {
    const { phone } = await passRidge();

    phone.services.clock.advanceTime(10 * HOUR_MS);
    await flyEast(phone, 0, 200);

    expect(getNextName(phone)).toBe('Ridge');
  });

  test('keeps the progress over a pause of half an hour', async () => {
    const { phone } = await passRidge();

    phone.services.clock.advanceTime(30 * MINUTE_MS);
    await flyEast(phone, 11_020, 11_200);

    expect(getNextName(phone)).toBe('Lake');
  });

  test.each([
    ['ahead', 2, 'Lake'],
    ['behind', 1, 'Ridge'],
  ])('follows an edit of a cylinder %s', async (_, index, expectedName) => {
    const { phone, planId } = await passRidge();
    const task = updateTurnpoint(STRAIGHT_TASK, index, { radiusM: 100 });

    phone.account.data.plans.update(planId, getTaskFields(task));

    expect(getLoadedTask(phone).guidance.nextTurnpoint).toMatchObject({
      name: expectedName,
      radiusM: 100,
    });
  });

  test('aims the final glide at the finish height of an elevated goal', async () => {
    const { phone, planId } = await startTask();
    const race = createRaceSettings({ finishHeightM: 300 });
    const task = updateTurnpoint({ ...STRAIGHT_TASK, race }, 2, { altitudeM: 500 });
    phone.account.data.plans.update(planId, getTaskFields(task));
    const { recording } = phone.runtime.recorder.store.getState();
    const aircraft = { position: createPosition(0, 0), altitudeM: 2760 };

    const finalGlide = getTaskFinalGlide(phone.runtime, recording, getLoadedTask(phone), aircraft);

    // 19,600 m with 1,960 m of height.
    expect(finalGlide.requiredGlideRatio).toBeCloseTo(10, 1);
  });

  test('unloads a plan that is deleted', async () => {
    const { phone, planId } = await startTask();

    phone.account.data.plans.delete(planId);

    expect(getLoadedTask(phone)).toBeUndefined();
  });

  test('has no task for another account on the same phone', async () => {
    const { phone } = await startTask();

    await phone.signIn(await createPilot(server));

    expect(getLoadedTask(phone)).toBeUndefined();
  });

  test('keeps guiding when the progress cannot be stored', async () => {
    const { phone } = await startTask();
    vi.spyOn(phone.services.keyValueStore, 'setItem').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await flyEast(phone, 210, 9700);

    expect(getNextName(phone)).toBe('Lake');
  });
});
