import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { getSiteSearchName } from '@flight-logger/core';
import { sql } from 'drizzle-orm';

import type { Database } from '../../../db/database';
import { lockSites, rebuildClusters } from '../clusters';
import { enqueueSiteAssignments } from '../earlierFlights';
import { siteClusters, sites } from '../tables';
import { getIdentityKey, matchSites } from './matchSites';
import type { ImportedSite } from './siteFile';

const BATCH_SIZE = 500;

type SiteRow = typeof sites.$inferInsert;

interface ImportOptions {
  /** The credit for sites whose file gives none. */
  attribution?: string;
  onProgress?(processedCount: number): void;
}

interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Records with the name and position of another in the same file. */
  repeatedCount: number;
}

/** A field that the file leaves empty keeps its stored value. */
function mergeSite(imported: ImportedSite & { searchName: string }, stored?: SiteRow): SiteRow {
  if (!stored) {
    return { ...imported, id: randomUUID(), status: 'confirmed' };
  }
  return {
    ...stored,
    ...imported,
    altM: imported.altM ?? stored.altM,
    windDirs: imported.windDirs.length > 0 ? imported.windDirs : stored.windDirs,
    notes: imported.notes || stored.notes,
    attribution: imported.attribution || stored.attribution,
    status: 'confirmed',
  };
}

async function upsertSites(transaction: Database, rows: SiteRow[]): Promise<void> {
  await transaction
    .insert(sites)
    .values(rows)
    .onConflictDoUpdate({
      target: sites.id,
      set: {
        name: sql`excluded.name`,
        searchName: sql`excluded.search_name`,
        lat: sql`excluded.lat`,
        lon: sql`excluded.lon`,
        altM: sql`excluded.alt_m`,
        windDirs: sql`excluded.wind_dirs`,
        notes: sql`excluded.notes`,
        attribution: sql`excluded.attribution`,
        status: sql`excluded.status`,
      },
    });
}

/** Adds or updates the sites, as confirmed, in one transaction. It never deletes one. */
export function importSites(
  database: Database,
  importedSites: ImportedSite[],
  { attribution = '', onProgress }: ImportOptions = {},
): Promise<ImportCounts> {
  const records = importedSites.map((site) => ({
    ...site,
    searchName: getSiteSearchName(site.name),
    attribution: site.attribution || attribution,
  }));
  const uniqueSites = [...new Map(records.map((site) => [getIdentityKey(site), site])).values()];

  return database.transaction(async (transaction) => {
    await lockSites(transaction);
    const storedByImported = matchSites(uniqueSites, await transaction.select().from(sites));
    const changedRows = uniqueSites.flatMap((site) => {
      const stored = storedByImported.get(site);
      const row = mergeSite(site, stored);
      return isDeepStrictEqual(row, stored) ? [] : [row];
    });
    for (let startIndex = 0; startIndex < changedRows.length; startIndex += BATCH_SIZE) {
      onProgress?.(records.length - changedRows.length + startIndex);
      await upsertSites(transaction, changedRows.slice(startIndex, startIndex + BATCH_SIZE));
    }
    if (changedRows.length > 0) {
      await rebuildClusters(transaction);
      await transaction.execute(sql`analyze ${sites}, ${siteClusters}`);
      await enqueueSiteAssignments(transaction);
    }
    onProgress?.(records.length);

    const addedCount = uniqueSites.length - storedByImported.size;
    return {
      addedCount,
      updatedCount: changedRows.length - addedCount,
      unchangedCount: uniqueSites.length - changedRows.length,
      repeatedCount: records.length - uniqueSites.length,
    };
  });
}
