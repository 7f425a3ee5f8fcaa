import { randomUUID } from 'node:crypto';

import {
  leaderboardRowSchema,
  type CompetitionFields,
  type LeaderboardRow,
} from '@flight-logger/contract';
import { formatIgc, MINUTE_MS, type TrackPoint } from '@flight-logger/core';
import { sql } from 'drizzle-orm';

import type { Database } from '../../apps/server/src/db/database';
import { createStraightTrack } from '../../dev/simulator';
import { requireSuccess } from './httpClient';
import type { TestPilot } from './pilots';

export interface TestCompetition {
  id: string;
  path: string;
  fields: CompetitionFields;
}

/** A straight track at 60 km/h, so one kilometre for each minute. */
export function createDistanceTrack(
  distanceKm: number,
  startAt = '2026-05-02T11:00:00Z',
): TrackPoint[] {
  return createStraightTrack({
    startMs: Date.parse(startAt),
    durationMs: distanceKm * MINUTE_MS,
    speedKmh: 60,
  });
}

/** Returns the IGC file of points with an added header, which gives it another hash. */
export function createEditedFile(points: TrackPoint[]): Buffer {
  return Buffer.from(formatIgc(points).replace('HFFTY', 'HFPLTPILOT:Other pilot\r\nHFFTY'));
}

export async function joinCompetition(
  { path }: TestCompetition,
  ...pilots: TestPilot[]
): Promise<void> {
  for (const pilot of pilots) {
    requireSuccess(await pilot.client.put(`${path}/entry`));
  }
}

/** The default is a distance challenge for May 2026, open to every wing class. */
export async function createCompetition(
  organiser: TestPilot,
  overrides?: Partial<CompetitionFields>,
): Promise<TestCompetition> {
  const id = randomUUID();
  const path = `/competitions/${id}`;
  const fields: CompetitionFields = {
    kind: 'challenge',
    name: 'May distance',
    rules: '',
    scoring: 'distance',
    startsAt: '2026-05-01',
    endsAt: '2026-05-31',
    bestFlightCount: null,
    wingClasses: ['para', 'hang', 'paramotor'],
    ...overrides,
  };
  requireSuccess(await organiser.client.put(path, fields));
  return { id, path, fields };
}

export async function fetchLeaderboard(
  viewer: TestPilot,
  { path }: TestCompetition,
): Promise<LeaderboardRow[]> {
  return leaderboardRowSchema
    .array()
    .parse(requireSuccess(await viewer.client.get(`${path}/leaderboard`)));
}

/** Stores one new pilot and entry for each score, with no flights. */
export async function insertEntrants(
  database: Database,
  competitionId: string,
  scores: number[],
): Promise<void> {
  await database.execute(sql`
    with entrant as (
      select gen_random_uuid() id, score, number
      from unnest(${sql.param(scores)}::float8[]) with ordinality scores (score, number)
    ), account as (
      insert into accounts (id, email, password_hash, is_verified, created_at)
      select id, id || '@pilots.example', '', true, now() from entrant
    ), profile as (
      insert into profiles (id, display_name, search_name, wing_class, phone_number, created_at)
      select id, 'Pilot ' || number, 'pilot ' || number, 'para', '', now() from entrant
    )
    insert into entries (competition_id, pilot_id, score, joined_at)
    select ${competitionId}, id, score, now() from entrant`);
}
