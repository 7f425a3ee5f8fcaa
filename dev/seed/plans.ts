import { randomUUID } from 'node:crypto';

import type { PlanFields } from '@flight-logger/contract';
import { DAY_MS, getLocalDate } from '@flight-logger/core';

import type { ServerContext } from '../../apps/server/src/context';
import { planRepository } from '../../apps/server/src/features/plans/repository';
import { stampFields } from '../../apps/server/src/features/sync/conflicts';
import { putEntity } from '../../apps/server/src/features/sync/writes';

const PLANFAIT = { name: 'Planfait', lat: 45.8531, lon: 6.2229, radiusM: 400 };
const FORCLAZ = { name: 'Col de la Forclaz', lat: 45.8142, lon: 6.2469, radiusM: 400 };
const PARMELAN = { name: 'Parmelan', lat: 45.9475, lon: 6.2372, radiusM: 1500 };
const FAVERGES = { name: 'Faverges', lat: 45.7478, lon: 6.2939, radiusM: 2000 };
const SEMNOZ = { name: 'Semnoz', lat: 45.7966, lon: 6.1033, radiusM: 1300 };
const DOUSSARD = { name: 'Doussard', lat: 45.7819, lon: 6.2222, radiusM: 200 };
const SAINT_HILAIRE = { name: 'Saint-Hilaire', lat: 45.3068, lon: 5.888, radiusM: 1000 };

type DemoPlan = Pick<PlanFields, 'name' | 'type' | 'turnpoints'> & Partial<PlanFields>;

const LAKE_TRIANGLE: DemoPlan = {
  name: 'Lake triangle',
  type: 'triangle',
  turnpoints: [PLANFAIT, PARMELAN, FAVERGES, SEMNOZ],
};

const CLUB_RACE: DemoPlan = {
  name: 'Club race',
  type: 'goal',
  turnpoints: [
    { ...PLANFAIT, role: 'takeoff' },
    { ...PLANFAIT, radiusM: 2000, role: 'start' },
    PARMELAN,
    { ...SEMNOZ, radiusM: 4000 },
    { ...DOUSSARD, radiusM: 1000, role: 'speed_section_end' },
    DOUSSARD,
  ],
  race: {
    earthModel: 'wgs84',
    startType: 'race',
    gateTimes: ['11:00:00Z'],
    goalType: 'line',
    deadlineTime: '16:00:00Z',
  },
};

const ROUTES: DemoPlan[] = [
  { name: 'Tour of the lake', type: 'triangle', turnpoints: [FORCLAZ, PARMELAN, SEMNOZ] },
  { name: 'Parmelan and back', type: 'out_return', turnpoints: [PLANFAIT, PARMELAN] },
  { name: 'First cross-country', type: 'goal', turnpoints: [PLANFAIT, FORCLAZ, DOUSSARD] },
  { name: 'Across the Bauges', type: 'out_return', turnpoints: [SAINT_HILAIRE, SEMNOZ] },
];

async function seedPlan(context: ServerContext, pilotId: string, plan: DemoPlan): Promise<void> {
  const fields: PlanFields = { date: null, race: null, published: false, ...plan };
  const write = stampFields(fields, context.clock.getTimeMs());
  await putEntity(context.database, planRepository, { pilotId, id: randomUUID() }, write);
}

export async function seedPlans(
  context: ServerContext,
  demoId: string,
  otherIds: string[],
): Promise<void> {
  const getDate = (dayOffset: number): string =>
    getLocalDate(context.clock.getTimeMs() + dayOffset * DAY_MS, 0);
  await seedPlan(context, demoId, { ...LAKE_TRIANGLE, date: getDate(1) });
  await seedPlan(context, demoId, { ...CLUB_RACE, date: getDate(30) });
  await seedPlan(context, demoId, { ...ROUTES[1], date: getDate(-12) });
  for (const [index, route] of ROUTES.entries()) {
    await seedPlan(context, otherIds[index], { ...route, published: true });
  }
}
