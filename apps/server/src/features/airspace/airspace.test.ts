import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { formatZone } from '../../../../../test/support/airspace';
import { createTestServer } from '../../../../../test/support/testServer';
import { airspaceCommands } from '../../cli/airspaceCommands';
import { airspaceSources } from './tables';

const server = await createTestServer();
const { DATABASE_URL, DATA_DIRECTORY } = server.environment.settings;

beforeEach(async () => {
  await server.database.delete(airspaceSources);
});

/** Returns the lines that the command printed. */
async function runCommand(commandName, ...args) {
  const lines = [];
  vi.stubEnv('DATABASE_URL', DATABASE_URL);
  vi.spyOn(console, 'log').mockImplementation((line) => lines.push(line));
  vi.spyOn(console, 'error').mockImplementation((line) => lines.push(line));
  onTestFinished(() => void vi.restoreAllMocks().unstubAllEnvs());
  const command = airspaceCommands.find((candidate) => candidate.name() === commandName);
  await command.parseAsync(args, { from: 'user' });
  return lines;
}

function importText(text, source = 'Testland', ...options) {
  const filePath = path.join(DATA_DIRECTORY, 'airspace.txt');
  writeFileSync(filePath, text);
  return runCommand(
    'import-airspace',
    filePath,
    '--source',
    source,
    '--date',
    '2026-04-16',
    ...options,
  );
}

async function listNames(cellPath = '45/6') {
  const { body } = await server.client.get(`/maps/airspace/${cellPath}`);
  return body.flatMap(({ airspaces }) => airspaces.map(({ name }) => name));
}

describe('import-airspace', () => {
  test('makes the airspace available with its source and date', async () => {
    await importText(formatZone());

    const response = await server.client.get('/maps/airspace/45/6');

    expect(response.body).toMatchObject([
      { name: 'Testland', date: '2026-04-16', airspaces: [{ name: 'Test CTR' }] },
    ]);
  });

  test('replaces only the source of the same name', async () => {
    await importText(formatZone({ name: 'Old' }));
    await importText(formatZone({ name: 'Foreign' }), 'Otherland');

    await importText(formatZone({ name: 'New' }));

    expect(await listNames()).toEqual(['Foreign', 'New']);
  });

  test('reports a bad block with its line number', async () => {
    const text = formatZone() + formatZone({ name: 'Bad', floor: 'low' });

    const lines = await importText(text, 'Testland', '--allow-skipped');

    expect(lines).toEqual([
      expect.stringMatching(/^Line 11, skipped "Bad"/),
      'Testland: 1 imported, 1 skipped',
    ]);
  });

  test.each([
    ['another format', '<kml/>', 'Expected at least 1 AC record'],
    ['no valid block', formatZone({ floor: 'low' }), 'no valid airspace'],
    ['one bad block', formatZone({ name: 'New' }) + formatZone({ floor: 'low' }), '1 skipped'],
  ])('keeps the source when the new file has %s', async (_description, text, expectedMessage) => {
    await importText(formatZone());

    await expect(importText(text)).rejects.toThrow(expectedMessage);

    expect(await listNames()).toEqual(['Test CTR']);
  });
});

test('list-airspace prints each source with its date and count', async () => {
  await importText(formatZone() + formatZone({ name: 'Second' }));

  expect(await runCommand('list-airspace')).toEqual([
    'source\tdate\tairspaces\nTestland\t2026-04-16\t2',
  ]);
});

test("remove-airspace deletes the source's airspace", async () => {
  await importText(formatZone());

  await runCommand('remove-airspace', 'Testland');

  expect(await listNames()).toEqual([]);
});

test('remove-airspace rejects an unknown source', async () => {
  await expect(runCommand('remove-airspace', 'Nowhere')).rejects.toThrow('No source is named');
});

test.each([
  ['wholly inside it', '45/6', ['Test CTR']],
  ['on its edge', '46/7', ['Test CTR']],
  ['beside it', '47/6', []],
])('selects a large airspace for a cell %s', async (_description, cellPath, expectedNames) => {
  await importText(formatZone({ south: 44.5, north: 46.5, west: 5.5, east: 7.5 }));

  expect(await listNames(cellPath)).toEqual(expectedNames);
});
