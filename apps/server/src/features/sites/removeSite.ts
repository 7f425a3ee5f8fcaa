import { idSchema } from '@flight-logger/contract';
import { getSiteSearchName } from '@flight-logger/core';
import { eq } from 'drizzle-orm';

import { SetupError } from '../../config';
import type { Database } from '../../db/database';
import { lockSites, removeFromClusters } from './clusters';
import { sites } from './tables';

function describeSite({ id, name, lat, lon, status }: typeof sites.$inferSelect): string {
  return `${id} ${JSON.stringify(name)} at ${lat.toFixed(4)}, ${lon.toFixed(4)} (${status})`;
}

/** Deletes any site for the operator and returns its description. Throws unless exactly one matches. */
export function removeSite(database: Database, nameOrId: string): Promise<string> {
  const condition = idSchema.safeParse(nameOrId).success
    ? eq(sites.id, nameOrId)
    : eq(sites.searchName, getSiteSearchName(nameOrId));
  return database.transaction(async (transaction) => {
    await lockSites(transaction);
    const matches = await transaction.select().from(sites).where(condition);
    if (matches.length === 0) {
      throw new SetupError(`No site has the full name or id ${JSON.stringify(nameOrId)}`);
    }
    if (matches.length > 1) {
      const descriptions = matches.map(describeSite).join('\n');
      throw new SetupError(`${matches.length} sites have that name; pass an id:\n${descriptions}`);
    }
    const [site] = matches;
    await removeFromClusters(transaction, site.id);
    await transaction.delete(sites).where(eq(sites.id, site.id));
    return describeSite(site);
  });
}
