import {
  COMPETITION_PAGE_SIZE,
  type Competition,
  type LeaderboardRow,
} from '@flight-logger/contract';
import { and, desc, eq, getTableColumns, isNull, lt, sql, type SQL } from 'drizzle-orm';

import { canViewPilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import { profiles } from '../profile/tables';
import { competitions, entries } from './tables';

interface CompetitionSelection {
  condition?: SQL;
  order?: SQL[];
  offset?: number;
}

function findCompetitions(
  database: Database,
  viewerId: string,
  { condition, order = [], offset = 0 }: CompetitionSelection,
): Promise<Competition[]> {
  const entryCount = sql`select count(*)::int from ${entries} other where other.competition_id = ${competitions.id}`;
  return database
    .select({
      ...getTableColumns(competitions),
      organiserId: profiles.id,
      organiserName: profiles.displayName,
      entryCount: sql<number>`(${entryCount})`,
      ownEntry: sql<Competition['ownEntry']>`
        case when ${entries.pilotId} is not null then json_build_object(
          'score', ${entries.score},
          'rank', 1 + (${entryCount} and other.score > ${entries.score})
        ) end`,
    })
    .from(competitions)
    .leftJoin(
      profiles,
      and(eq(profiles.id, competitions.organiserId), canViewPilot(viewerId, profiles.id)),
    )
    .leftJoin(
      entries,
      and(eq(entries.competitionId, competitions.id), eq(entries.pilotId, viewerId)),
    )
    .where(condition)
    .orderBy(...order, competitions.id)
    .limit(COMPETITION_PAGE_SIZE)
    .offset(offset);
}

export function listCompetitions(
  database: Database,
  viewerId: string,
  { today, offset }: { today: string; offset: number },
): Promise<Competition[]> {
  const { endsAt } = competitions;
  const order = [lt(endsAt, today), isNull(entries.pilotId), sql`abs(${endsAt} - ${today}::date)`];
  return findCompetitions(database, viewerId, { order, offset });
}

export async function getCompetition(
  database: Database,
  viewerId: string,
  competitionId: string,
): Promise<Competition> {
  const condition = eq(competitions.id, competitionId);
  const [competition] = await findCompetitions(database, viewerId, { condition });
  if (!competition) {
    throw createNotFoundError('Competition');
  }
  return competition;
}

/** A pilot who is hidden from the viewer has no row but keeps their rank, so all viewers agree. */
export async function getLeaderboard(
  database: Database,
  viewerId: string,
  { competitionId, offset }: { competitionId: string; offset: number },
): Promise<LeaderboardRow[]> {
  if ((await database.$count(competitions, eq(competitions.id, competitionId))) === 0) {
    throw createNotFoundError('Competition');
  }
  const ranking = database
    .select({
      pilotId: entries.pilotId,
      score: entries.score,
      rank: sql<number>`(rank() over (order by ${entries.score} desc))::int`.as('rank'),
    })
    .from(entries)
    .where(eq(entries.competitionId, competitionId))
    .as('ranking');
  const page = database
    .select()
    .from(ranking)
    .where(canViewPilot(viewerId, ranking.pilotId))
    .orderBy(desc(ranking.score), ranking.pilotId)
    .limit(COMPETITION_PAGE_SIZE)
    .offset(offset)
    .as('page');
  return database
    .select({
      pilotId: page.pilotId,
      pilotName: profiles.displayName,
      rank: page.rank,
      score: page.score,
    })
    .from(page)
    .innerJoin(profiles, eq(profiles.id, page.pilotId))
    .orderBy(desc(page.score), page.pilotId);
}
