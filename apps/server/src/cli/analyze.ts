import { program } from 'commander';

import { IgcParseError } from '@flight-logger/core';

import { analyzeFile, type FileReport } from './analyzeFile';
import { formatFileReport } from './formatFileReport';

interface FileFailure {
  file: string;
  error: { code: string; message: string; lineNumber?: number };
}

function createFailure(file: string, error: unknown): FileFailure {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof IgcParseError) {
    return { file, error: { code: error.code, message, lineNumber: error.lineNumber } };
  }
  return { file, error: { code: 'unreadable_file', message } };
}

async function analyzeFiles(filePaths: string[], options: { json?: boolean }): Promise<void> {
  const results: (FileReport | FileFailure)[] = [];
  for (const filePath of filePaths) {
    const result = await analyzeFile(filePath).catch((error) => createFailure(filePath, error));
    results.push(result);
    if ('error' in result) {
      console.error(`${filePath}: ${result.error.message}`);
      process.exitCode = 1;
    } else if (!options.json) {
      console.log(formatFileReport(result));
    }
  }
  if (options.json) {
    console.log(JSON.stringify(results, undefined, 2));
  }
}

await program
  .name('npm run analyze --')
  .description('Prints the times, statistics and XContest score of each flight in IGC files.')
  .argument('<files...>', 'IGC files; the exit code is 1 if any of them is unusable')
  .option('--json', 'print a JSON array with one report or error per file')
  .showHelpAfterError()
  .action(analyzeFiles)
  .parseAsync();
