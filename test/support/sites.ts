import { randomUUID } from 'node:crypto';

import type { SiteFields } from '@flight-logger/contract';

import { requireSuccess } from './httpClient';
import type { TestPilot } from './pilots';

/** The default is Planfait, where the default test flight takes off. */
export function buildSite(fields: Partial<SiteFields> = {}): SiteFields & { attribution: string } {
  return {
    name: 'Planfait',
    lat: 45.8531,
    lon: 6.2229,
    altM: 956,
    windDirs: ['SW', 'W', 'NW'],
    notes: '',
    attribution: '',
    ...fields,
  };
}

/** Adds a pending site through the API. */
export async function createSite(
  pilot: TestPilot,
  fields?: Partial<SiteFields>,
): Promise<SiteFields & { id: string; path: string }> {
  const id = randomUUID();
  const site = buildSite(fields);
  requireSuccess(await pilot.client.put(`/sites/${id}`, site));
  return { ...site, id, path: `/sites/${id}` };
}
