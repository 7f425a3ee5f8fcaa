import { randomUUID } from 'node:crypto';

import {
  FLYING_POSITION_INTERVAL_MS,
  LANDED_POSITION_INTERVAL_MS,
  type PositionReport,
} from '@flight-logger/contract';
import {
  formatInstant,
  getGreatCircleDistanceM,
  KMH_PER_MPS,
  MINUTE_MS,
  SECOND_MS,
  type TrackPoint,
} from '@flight-logger/core';

import type { ServerContext } from '../apps/server/src/context';
import { findAccount } from '../apps/server/src/features/accounts/queries';
import { getOwnLiveView } from '../apps/server/src/features/live/ownStatus';
import { reportLandingStatus } from '../apps/server/src/features/safety/landingReports';
import { simulateFlight } from './simulator';

const INITIAL_TRAIL_DURATION_MS = 10 * MINUTE_MS;
const INITIAL_TRAIL_INTERVAL_MS = 40 * SECOND_MS;
const LANDING_FIELD = { lat: 45.7818, lon: 6.2222, altM: 465, speedKmh: 0 };
const TRACKER_POSITION = { lat: 45.872, lon: 6.305, altM: 2310, speedKmh: null };
const TRACKER_DELAY_MS = 5 * MINUTE_MS;

/** A flight followed by its reverse, so that it repeats without a jump. */
function createFlightLoop(): TrackPoint[] {
  const { points, truth } = simulateFlight({ seed: 7 });
  const marginMs = 10 * MINUTE_MS;
  const flownPoints = points.filter(
    ({ timeMs }) => timeMs > truth.takeoffMs + marginMs && timeMs < truth.landingMs - marginMs,
  );
  return [...flownPoints, ...flownPoints.slice(1, -1).reverse()];
}

function getFlyingPosition(loop: TrackPoint[], timeMs: number): PositionReport {
  const pointIndex = Math.floor(timeMs / SECOND_MS);
  const { lat, lon, gpsAltM } = loop[pointIndex % loop.length];
  const stepM = getGreatCircleDistanceM({ lat, lon }, loop[(pointIndex + 1) % loop.length]);
  const t = formatInstant(timeMs);
  return { t, lat, lon, altM: gpsAltM, speedKmh: stepM * KMH_PER_MPS, state: 'flying' };
}

/** Runs action now and then at intervalMs. A failure is printed, and the next run follows. */
async function startRepeating(
  action: () => Promise<unknown>,
  intervalMs: number,
): Promise<() => void> {
  const runAction = (): Promise<unknown> =>
    action().catch((error) => console.error(`Live simulation failed: ${error}`));
  await runAction();
  const timer = setInterval(() => void runAction(), intervalMs);
  return () => clearInterval(timer);
}

async function startFlying(
  { clock, positions }: ServerContext,
  pilotId: string,
): Promise<() => void> {
  const loop = createFlightLoop();
  const publishPosition = (ageMs = 0): Promise<unknown> =>
    positions.ingestTrackerFix(pilotId, {
      ...getFlyingPosition(loop, clock.getTimeMs() - ageMs),
      source: 'phone',
    });
  for (let ageMs = INITIAL_TRAIL_DURATION_MS; ageMs > 0; ageMs -= INITIAL_TRAIL_INTERVAL_MS) {
    await publishPosition(ageMs);
  }
  return startRepeating(publishPosition, FLYING_POSITION_INTERVAL_MS);
}

function startWaitingForLift(context: ServerContext, pilotId: string): Promise<() => void> {
  return startRepeating(async () => {
    const nowMs = context.clock.getTimeMs();
    const t = formatInstant(nowMs);
    await context.positions.ingestTrackerFix(pilotId, {
      ...LANDING_FIELD,
      t,
      state: 'landed',
      source: 'phone',
    });
    const { landingReport } = await getOwnLiveView(context.database, pilotId, nowMs);
    if (landingReport?.status !== 'need_lift') {
      await reportLandingStatus(context, {
        id: randomUUID(),
        pilotId,
        status: 'need_lift',
        reportedAt: t,
      });
    }
  }, LANDED_POSITION_INTERVAL_MS);
}

function startDelayedTracker(
  { clock, positions }: ServerContext,
  pilotId: string,
): Promise<() => void> {
  return startRepeating(() => {
    const t = formatInstant(clock.getTimeMs() - TRACKER_DELAY_MS);
    return positions.ingestTrackerFix(pilotId, {
      ...TRACKER_POSITION,
      t,
      state: 'flying',
      source: 'inreach',
    });
  }, TRACKER_DELAY_MS);
}

/**
 * Keeps Pilot A flying, Pilot B waiting for a lift, also after a pickup, and Pilot C on a slow
 * tracker. Returns a function that stops it.
 */
export async function startLiveSimulation(context: ServerContext): Promise<() => void> {
  const starterByLetter = { a: startFlying, b: startWaitingForLift, c: startDelayedTracker };
  const stopFunctions: (() => void)[] = [];
  for (const [letter, startPilot] of Object.entries(starterByLetter)) {
    const account = await findAccount(context.database, `${letter}@flight-logger.example`);
    if (account) {
      stopFunctions.push(await startPilot(context, account.id));
    }
  }
  return () => stopFunctions.forEach((stopPilot) => stopPilot());
}
