import { airspaceSourceSchema, dateSchema, MAX_NAME_LENGTH } from '@flight-logger/contract';
import {
  MAX_OPENAIR_CHARACTER_COUNT,
  OpenAirParseError,
  parseOpenAir,
  type OpenAirFile,
} from '@flight-logger/core';
import { Command, InvalidArgumentError } from 'commander';

import { SetupError } from '../config';
import {
  deleteAirspaceSource,
  importAirspaceSource,
  listAirspaceSources,
} from '../features/airspace/sources';
import { readInputFile } from './readInputFile';
import { withDatabase } from './withDatabase';

function parseSourceName(text: string): string {
  const result = airspaceSourceSchema.shape.name.safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError(`Expected 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return result.data;
}

function parseDate(text: string): string {
  if (!dateSchema.safeParse(text).success) {
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  }
  return text;
}

function readOpenAirFile(filePath: string): OpenAirFile {
  const bytes = readInputFile(filePath, MAX_OPENAIR_CHARACTER_COUNT);
  try {
    return parseOpenAir(bytes.toString());
  } catch (error) {
    throw error instanceof OpenAirParseError
      ? new SetupError(`${filePath}: ${error.message}`)
      : error;
  }
}

async function runImport(
  filePath: string,
  { source, date, allowSkipped }: { source: string; date: string; allowSkipped?: boolean },
): Promise<void> {
  const { airspaces, warnings } = readOpenAirFile(filePath);
  for (const { lineNumber, airspaceName, isSkipped, message } of warnings) {
    console.error(
      `Line ${lineNumber}, ${isSkipped ? 'skipped' : 'kept'} "${airspaceName}": ${message}`,
    );
  }
  if (airspaces.length === 0) {
    throw new SetupError('The file has no valid airspace');
  }
  const skippedCount = warnings.filter((warning) => warning.isSkipped).length;
  if (skippedCount > 0 && !allowSkipped) {
    throw new SetupError(
      `Nothing was imported: pilots would get no warning for ${skippedCount} skipped airspace(s). Correct the file, or pass --allow-skipped`,
    );
  }
  await withDatabase((database) =>
    importAirspaceSource(database, { name: source, date, airspaces }),
  );
  console.log(`${source}: ${airspaces.length} imported, ${skippedCount} skipped`);
}

function runList(): Promise<void> {
  return withDatabase(async (database) => {
    const sources = await listAirspaceSources(database);
    const lines = sources.map(
      ({ name, date, airspaceCount }) => `${name}\t${date}\t${airspaceCount}`,
    );
    console.log(['source\tdate\tairspaces', ...lines].join('\n'));
  });
}

function runRemove(source: string): Promise<void> {
  return withDatabase(async (database) => {
    if (!(await deleteAirspaceSource(database, source))) {
      throw new SetupError(`No source is named "${source}"; list-airspace prints the names`);
    }
    console.log(`${source}: removed`);
  });
}

export const airspaceCommands = [
  new Command('import-airspace')
    .description('Load an OpenAir file, replacing the source of the same name')
    .argument('<file>')
    .requiredOption('--source <name>', 'the name that pilots see, such as France', parseSourceName)
    .requiredOption('--date <YYYY-MM-DD>', 'the day on which the data was published', parseDate)
    .option('--allow-skipped', 'import the rest when some airspaces cannot be read')
    .action(runImport),
  new Command('list-airspace').description('List the airspace sources').action(runList),
  new Command('remove-airspace')
    .description('Remove a source and its airspaces')
    .argument('<source>')
    .action(runRemove),
];
