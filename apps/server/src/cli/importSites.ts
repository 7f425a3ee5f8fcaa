import { readFileSync, statSync } from 'node:fs';

import cliProgress from 'cli-progress';
import { Command } from 'commander';

import { importSites } from '../features/sites/import/importSites';
import { parseSiteFile } from '../features/sites/import/parseSiteFile';
import { SiteFileError, type SiteFile } from '../features/sites/import/siteFile';
import { withDatabase } from './withDatabase';

const MAX_FILE_BYTES = 100_000_000;

function readSiteFile(filePath: string): SiteFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new SiteFileError(`${filePath} is not a file`);
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new SiteFileError(`Expected at most ${MAX_FILE_BYTES} bytes, found ${stats.size}`);
  }
  return parseSiteFile(readFileSync(filePath));
}

async function runImport(filePath: string, options: { attribution?: string }): Promise<void> {
  const { sites, rejections } = readSiteFile(filePath);
  rejections.forEach((rejection) => console.error(`Rejected: ${rejection}`));
  if (sites.length === 0) {
    throw new SiteFileError('The file has no valid site');
  }
  await withDatabase(async (database) => {
    const progressBar = new cliProgress.SingleBar({
      format: '{bar} {value}/{total} sites',
      noTTYOutput: true,
    });
    progressBar.start(sites.length, 0);
    const counts = await importSites(database, sites, {
      attribution: options.attribution,
      onProgress: (processedCount) => progressBar.update(processedCount),
    }).finally(() => progressBar.stop());
    console.log(
      `${counts.addedCount} added, ${counts.updatedCount} updated, ` +
        `${counts.unchangedCount} unchanged, ${counts.repeatedCount} repeated, ` +
        `${rejections.length} rejected`,
    );
  });
}

export const importSitesCommand = new Command('import-sites')
  .description('Add or update takeoffs from a CSV or ParaglidingEarth GeoJSON file')
  .argument('<file>')
  .option('--attribution <text>', 'the credit to show for sites whose file gives none')
  .action(runImport);
