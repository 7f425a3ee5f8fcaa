import type { ServerContext } from '../../apps/server/src/context';
import { findAccount } from '../../apps/server/src/features/accounts/queries';
import { seedAirspace } from './airspace';
import { seedCompetitions } from './competitions';
import { seedEquipment } from './equipment';
import { seedSeason } from './flights';
import { seedFriendships } from './friendships';
import { seedLiveSharing } from './live';
import { DEMO_EMAIL, seedPilot } from './pilots';
import { seedSites } from './sites';
import { seedTrackers } from './trackers';
import { seedPlans } from './plans';

export interface DemoPilots {
  demoId: string;
  /** Pilots A to E, who sign in as a@flight-logger.example and so on. */
  otherIds: string[];
}

async function seedPilots(context: ServerContext): Promise<DemoPilots> {
  const demoId = await seedPilot(context, DEMO_EMAIL, { displayName: 'Demo Pilot' });
  const otherIds: string[] = [];
  for (const letter of 'ABCDE') {
    const email = `${letter.toLowerCase()}@flight-logger.example`;
    otherIds.push(await seedPilot(context, email, { displayName: `Pilot ${letter}` }));
  }
  return { demoId, otherIds };
}

async function seedFeatures(context: ServerContext): Promise<void> {
  const pilots = await seedPilots(context);
  await seedSites(context, pilots.demoId, pilots.otherIds);
  await seedAirspace(context);
  await seedFriendships(context, pilots);
  await seedLiveSharing(context, pilots);
  await seedCompetitions(context, pilots);
  await seedSeason(context, pilots.demoId, { seed: 1, flightCount: 28 });
  await seedPlans(context, pilots.demoId, pilots.otherIds);
  await seedEquipment(context, pilots.demoId);
  await seedTrackers(context, pilots.demoId);
  for (const [pilotIndex, pilotId] of pilots.otherIds.entries()) {
    await seedSeason(context, pilotId, { seed: pilotIndex + 2, flightCount: 2 });
  }
}

/** Seeds an empty database, in one transaction so that an interrupted start leaves it empty. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  if (!(await findAccount(context.database, DEMO_EMAIL))) {
    await context.database.transaction((database) => seedFeatures({ ...context, database }));
  }
}
