import cliProgress from 'cli-progress';
import { Command } from 'commander';

import { importSites } from '../features/sites/import/importSites';
import { parseSiteFile } from '../features/sites/import/parseSiteFile';
import { SiteFileError } from '../features/sites/import/siteFile';
import { readInputFile } from './readInputFile';
import { withDatabase } from './withDatabase';

const MAX_FILE_BYTES = 100_000_000;

async function runImport(filePath: string, options: { attribution?: string }): Promise<void> {
  const { sites, rejections } = parseSiteFile(readInputFile(filePath, MAX_FILE_BYTES));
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
