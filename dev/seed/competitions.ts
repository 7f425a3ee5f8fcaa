import { randomUUID } from 'node:crypto';

import { wingClassSchema, type CompetitionFields } from '@flight-logger/contract';
import { DAY_MS, formatInstant, getLocalDate } from '@flight-logger/core';

import type { ServerContext } from '../../apps/server/src/context';
import { joinCompetition } from '../../apps/server/src/features/competitions/entries';
import { putCompetition } from '../../apps/server/src/features/competitions/organiser';
import type { DemoPilots } from '.';

interface DemoCompetition {
  organiserId: string;
  entrantIds: string[];
  fields: CompetitionFields;
}

function createDemoCompetitions(
  { demoId, otherIds }: DemoPilots,
  nowMs: number,
): DemoCompetition[] {
  const getDate = (dayOffset: number): string => getLocalDate(nowMs + dayOffset * DAY_MS, 0);
  const defaults = { rules: '', bestFlightCount: null, wingClasses: wingClassSchema.options };
  return [
    {
      organiserId: otherIds[0],
      entrantIds: [demoId, ...otherIds],
      fields: {
        kind: 'league',
        name: 'Annecy XC League',
        rules: 'Take off anywhere around the lake. A flight through closed airspace is excluded.',
        scoring: 'points',
        startsAt: getDate(-40),
        endsAt: getDate(90),
        bestFlightCount: 2,
        wingClasses: ['para'],
      },
    },
    {
      organiserId: demoId,
      entrantIds: otherIds.slice(0, 3),
      fields: {
        ...defaults,
        kind: 'challenge',
        name: 'Club distance challenge',
        scoring: 'distance',
        startsAt: getDate(-5),
        endsAt: getDate(25),
      },
    },
    {
      organiserId: otherIds[1],
      entrantIds: [demoId, ...otherIds.slice(1)],
      fields: {
        ...defaults,
        kind: 'event',
        name: 'Forclaz fly-in',
        scoring: 'hours',
        startsAt: getDate(-13),
        endsAt: getDate(-11),
      },
    },
  ];
}

export async function seedCompetitions(
  { database, clock }: ServerContext,
  pilots: DemoPilots,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  for (const { organiserId, entrantIds, fields } of createDemoCompetitions(pilots, nowMs)) {
    const id = randomUUID();
    await putCompetition(database, { id, organiserId }, fields);
    for (const pilotId of entrantIds) {
      await joinCompetition(database, { competitionId: id, pilotId }, formatInstant(nowMs));
    }
  }
}
