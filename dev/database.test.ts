import { afterEach, expect, test, vi } from 'vitest';

import { getDatabaseUrl } from './database';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['no scheme', 'localhost:5432/flights'],
  ['no database', 'postgresql://pilot:secret@localhost:5432'],
  ['an unencoded # in the password', 'postgresql://pilot:sec#ret@localhost:5432/flights'],
])('rejects a DATABASE_URL with %s', (_, databaseUrl) => {
  vi.stubEnv('DATABASE_URL', databaseUrl);

  expect(() => getDatabaseUrl()).toThrow('DATABASE_URL must look like');
});

test('replaces only the database name of DATABASE_URL', () => {
  vi.stubEnv('DATABASE_URL', 'postgres://pilot:sec%23ret@localhost/flights?sslmode=disable');

  expect(getDatabaseUrl('other')).toBe(
    'postgres://pilot:sec%23ret@localhost/other?sslmode=disable',
  );
});
