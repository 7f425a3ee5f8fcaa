import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { SiteFields } from '@flight-logger/contract';

import type { ServerContext } from '../../apps/server/src/context';
import { profileRepository } from '../../apps/server/src/features/profile/repository';
import { importSites } from '../../apps/server/src/features/sites/import/importSites';
import { parseSiteFile } from '../../apps/server/src/features/sites/import/parseSiteFile';
import { PARAGLIDING_EARTH_ATTRIBUTION } from '../../apps/server/src/features/sites/import/parseSiteGeoJson';
import type { ImportedSite } from '../../apps/server/src/features/sites/import/siteFile';
import { findTakeoffSite } from '../../apps/server/src/features/sites/queries';
import { confirmSite, putSite } from '../../apps/server/src/features/sites/writes';
import { stampFields } from '../../apps/server/src/features/sync/conflicts';
import { patchEntity } from '../../apps/server/src/features/sync/writes';
import { findSamplePath } from '../sampleData';

/** Where the demo flights take off. */
export const DEMO_SITES: Omit<SiteFields, 'notes'>[] = [
  { name: 'Planfait', lat: 45.8531, lon: 6.2229, altM: 956, windDirs: ['SW', 'W', 'NW'] },
  { name: 'Col de la Forclaz', lat: 45.8142, lon: 6.2469, altM: 1250, windDirs: ['N', 'W', 'NW'] },
  { name: 'Semnoz', lat: 45.804, lon: 6.096, altM: 1500, windDirs: ['W', 'NW'] },
];

const PENDING_SITE: SiteFields = {
  name: 'Demo Meadow',
  lat: 45.8745,
  lon: 6.1905,
  altM: 1100,
  windDirs: ['E', 'SE'],
  notes: 'An invented takeoff that shows how confirmation works.',
};

function loadSites(): ImportedSite[] {
  const samplePath = findSamplePath('maps/sites.csv');
  if (!samplePath) {
    return DEMO_SITES.map((site) => ({ ...site, notes: '', attribution: '' }));
  }
  const { sites } = parseSiteFile(readFileSync(samplePath));
  return sites.map((site) => ({ ...site, attribution: PARAGLIDING_EARTH_ATTRIBUTION }));
}

/** Seeds the takeoffs, the demo pilot's home site, and a site that lacks one confirmation. */
export async function seedSites(
  { database, clock }: ServerContext,
  demoId: string,
  [creatorId, confirmerId]: string[],
): Promise<void> {
  await importSites(database, loadSites());

  const homeSite = await findTakeoffSite(database, demoId, DEMO_SITES[0]);
  const write = stampFields({ homeSiteId: homeSite?.id ?? null }, clock.getTimeMs());
  await patchEntity(database, profileRepository, { pilotId: demoId, id: demoId }, write);

  const id = randomUUID();
  await putSite(database, { pilotId: creatorId, id }, PENDING_SITE);
  await confirmSite(database, { pilotId: confirmerId, id });
}
