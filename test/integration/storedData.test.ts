import { cpSync, readdirSync, readFileSync } from 'node:fs';

import { describe, expect, onTestFinished, test } from 'vitest';

import { connectClient } from '../../apps/server/src/db/database';
import { migrateDatabase } from '../../apps/server/src/db/migrate';
import { createPhone } from '../support/createPhone';
import { TestPhone } from '../support/phone';
import { createRestartableServer } from '../support/restartableServer';
import { createTestDatabase, dropTestDatabase } from '../support/testDatabase';

const RELEASES_DIRECTORY = 'test/fixtures/releases';

const COLUMN_QUERY = `
  select table_name, column_name, data_type, is_nullable from information_schema.columns
  where table_schema = 'public' order by 1, 2`;

async function runSql(databaseUrl, text) {
  const client = await connectClient(databaseUrl);
  const { rows } = await client.query(text).finally(() => client.end());
  return rows;
}

async function openServer(directory) {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropTestDatabase(databaseUrl));
  await runSql(databaseUrl, readFileSync(`${directory}/database.sql`, 'utf8'));
  await migrateDatabase(databaseUrl);
  const server = await createRestartableServer();
  cpSync(`${directory}/files`, server.environment.settings.DATA_DIRECTORY, { recursive: true });
  await server.restart({ DATABASE_URL: databaseUrl });
  return { server, databaseUrl };
}

/** A fixture holds no tokens, so the phone does not sync until it signs in. */
async function openPhone(directory) {
  const { server } = await openServer(directory);
  const { valueByKey, base64ByPath } = JSON.parse(readFileSync(`${directory}/phone.json`, 'utf8'));
  const phone = new TestPhone(server);
  onTestFinished(() => phone.runtime.stop());
  const { keyValueStore, fileStore } = phone.services;
  Object.entries(valueByKey).forEach(([key, value]) => keyValueStore.setItem(key, value));
  for (const [path, base64] of Object.entries(base64ByPath)) {
    fileStore.writeBytes(path, Buffer.from(base64, 'base64'));
  }
  phone.restart();
  return { server, phone, pilot: { email: phone.runtime.session.store.getState().email } };
}

function getFlights(phone) {
  return phone.account.data.flights.getAll().toSorted((a, b) => a.notes.localeCompare(b.notes));
}

describe.each(readdirSync(RELEASES_DIRECTORY))('data written by release %s', (version) => {
  const directory = `${RELEASES_DIRECTORY}/${version}`;

  test('the database migrates to the columns of a new one', async () => {
    const { server, databaseUrl } = await openServer(directory);

    expect(await runSql(databaseUrl, COLUMN_QUERY)).toEqual(
      await runSql(server.environment.settings.DATABASE_URL, COLUMN_QUERY),
    );
  });

  test("the phone's six records match the current schemas", async () => {
    const { phone } = await openPhone(directory);

    const entities = phone.account.data
      .getCollections()
      .flatMap((collection) => collection.entityType.schema.array().parse(collection.getAll()));

    expect(entities).toHaveLength(6);
  });

  test("the phone's outbox and files reach a second phone", async () => {
    const { server, phone, pilot } = await openPhone(directory);

    await phone.signIn(pilot);

    const secondPhone = await createPhone(server, pilot);
    const flights = getFlights(secondPhone);
    expect(flights).toMatchObject([
      { notes: 'Edited offline', avgSpeedKmh: 30 },
      { notes: 'Saved offline', avgSpeedKmh: 30 },
    ]);
    for (const { id } of flights) {
      await expect(secondPhone.account.tracks.loadFile(id)).resolves.toBeInstanceOf(Uint8Array);
    }
  });
});
