import { setImmediate } from 'node:timers/promises';

import {
  encodeTerrainTile,
  getDestination,
  getTerrainTile,
  getTerrainTilePositions,
  MINUTE_MS,
} from '@flight-logger/core';
import { describe, expect, test } from 'vitest';

import { createStraightTrack, createTrackFromLegs } from '../../../../../dev/simulator';
import { PLAN_DETAILS } from '../../../../../test/support/plans';
import { startRecordingPhone } from '../../../../../test/support/recordingPhone';
import { addEquipment } from '../equipment/equipment';
import { getFlightReadings } from './flightReadings';

// Level at 950 m.
const TRACK = createStraightTrack({ durationMs: MINUTE_MS, speedKmh: 36 });

function getReadings({ runtime, recording }) {
  return getFlightReadings(runtime, recording);
}

function writeFlatTerrain({ runtime }, position, elevationM) {
  const tile = getTerrainTile(position);
  runtime.terrain.writeTile(
    tile,
    encodeTerrainTile(getTerrainTilePositions(tile).map(() => elevationM)),
  );
}

describe('height above ground', () => {
  test.each([
    [600, 350],
    [980, 0],
  ])('over terrain at %i m is %i m', async (elevationM, expectedHeightM) => {
    const phone = await startRecordingPhone();
    writeFlatTerrain(phone, TRACK.at(-1), elevationM);

    await phone.playTrack(TRACK);

    expect(getReadings(phone).heightAboveGroundM).toBeCloseTo(expectedHeightM, 0);
  });

  test('is unavailable without terrain data', async () => {
    const phone = await startRecordingPhone();

    await phone.playTrack(TRACK);

    expect(getReadings(phone).heightAboveGroundM).toBeUndefined();
  });
});

describe('final glide', () => {
  // Its edge is 3,000 m from the end of TRACK.
  const GOAL = { ...getDestination(TRACK.at(-1), 3400, 0), name: 'Goal', radiusM: 400 };

  async function startTaskPhone(goal) {
    const phone = await startRecordingPhone();
    const start = { lat: TRACK[0].lat, lon: TRACK[0].lon, name: 'Start', radiusM: 100 };
    const { data, pilotId } = phone.account;
    const planId = data.plans.createPlan(PLAN_DETAILS, { type: 'goal', turnpoints: [start, goal] });
    phone.runtime.taskNavigation.getPilotNavigation(pilotId).loadPlan(planId);
    return phone;
  }

  function addWing({ services, account }, sinkRateMps) {
    return addEquipment(services, account.data, {
      kind: 'wing',
      model: 'Wing',
      trimSpeedKmh: 36,
      sinkRateMps,
    });
  }

  test("uses the trim speed and sink rate of the pilot's wing", async () => {
    const phone = await startTaskPhone({ ...GOAL, altitudeM: 450 });
    addWing(phone, 1);

    await phone.playTrack(TRACK);

    expect(getReadings(phone).finalGlide.arrivalHeightM).toBeCloseTo(200, 0);
  });

  test('uses the wing chosen for this recording', async () => {
    const phone = await startTaskPhone({ ...GOAL, altitudeM: 450 });
    addWing(phone, 1);
    const selectedWing = { recordingId: phone.recording.id, wingId: addWing(phone, 2).id };
    phone.runtime.recorder.preferences.setState({ selectedWing });

    await phone.playTrack(TRACK);

    expect(getReadings(phone).finalGlide.arrivalHeightM).toBeCloseTo(-100, 0);
  });

  test("takes a goal's missing elevation from the terrain", async () => {
    const phone = await startTaskPhone(GOAL);
    writeFlatTerrain(phone, GOAL, 450);

    await phone.playTrack(TRACK);

    expect(getReadings(phone).finalGlide.requiredGlideRatio).toBeCloseTo(6, 1);
  });

  test("is unavailable if the goal's elevation is unknown", async () => {
    const phone = await startTaskPhone(GOAL);

    await phone.playTrack(TRACK);

    expect(getReadings(phone).finalGlide).toBeUndefined();
  });
});

describe('running score', () => {
  const WALK = { durationMs: 10 * MINUTE_MS, speedKmh: 2 };
  const SIX_KM_FLIGHT = { durationMs: 10 * MINUTE_MS, speedKmh: 36 };

  function getDistanceKm(phone) {
    return getReadings(phone).score.distanceM / 1000;
  }

  test('leaves out the walks before and after the flight', async () => {
    const phone = await startRecordingPhone();

    await phone.playTrack(createTrackFromLegs([WALK, SIX_KM_FLIGHT, WALK]));

    expect(getDistanceKm(phone)).toBeCloseTo(6, 1);
  });

  test('starts again with a second flight', async () => {
    const phone = await startRecordingPhone();

    await phone.playTrack(createTrackFromLegs([SIX_KM_FLIGHT, WALK, SIX_KM_FLIGHT]));

    expect(getDistanceKm(phone)).toBeCloseTo(6, 1);
  });

  test('survives a restart', async () => {
    const phone = await startRecordingPhone();
    await phone.playTrack(createTrackFromLegs([WALK, SIX_KM_FLIGHT]));

    phone.restart();
    await setImmediate();

    expect(getDistanceKm(phone)).toBeCloseTo(6, 1);
  });
});
