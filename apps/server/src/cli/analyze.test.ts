import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatIgc, MINUTE_MS } from '@flight-logger/core';
import { afterAll, expect, test } from 'vitest';

import { createStraightTrack } from '../../../../dev/simulator';
import { analyzeFile } from './analyzeFile';

const directory = mkdtempSync(path.join(tmpdir(), 'analyze-'));
const flightText = formatIgc(createStraightTrack({ durationMs: 20 * MINUTE_MS, speedKmh: 30 }));

afterAll(() => rmSync(directory, { recursive: true }));

function createFile(fileName, text) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

function runAnalyze(...commandArguments) {
  const scriptPath = path.join(import.meta.dirname, 'analyze.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    encoding: 'utf8',
  });
}

test('prints the times, statistics and score of a flight', () => {
  const { status, stdout } = runAnalyze(createFile('flight.igc', flightText));

  expect(status).toBe(0);
  expect(stdout).toContain('2026-05-02T10:00:00.000Z to 2026-05-02T10:20:00.000Z (20 min)');
  expect(stdout).toMatch(/Free distance +10\.0 km/);
  expect(stdout).toMatch(/XContest score +10\.00 points/);
});

test('reports an unusable file, continues with the next and exits with 1', () => {
  const filePaths = [createFile('empty.igc', ''), createFile('flight.igc', flightText)];

  const { status, stdout, stderr } = runAnalyze(...filePaths, '--json');

  expect(status).toBe(1);
  expect(stderr).toContain('empty.igc: The file is empty');
  expect(JSON.parse(stdout)).toMatchObject([
    { error: { code: 'empty_file' } },
    { flights: [{ distanceM: 10_000 }] },
  ]);
});

test('rejects an oversized file without reading it', async () => {
  const filePath = createFile('sparse.igc', flightText);
  // readFile fails with an error of its own above 2 GiB.
  truncateSync(filePath, 3 * 1024 ** 3);

  await expect(analyzeFile(filePath)).rejects.toMatchObject({ code: 'file_too_large' });
});
