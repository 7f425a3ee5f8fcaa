import { expect, test } from 'vitest';

import { MemoryKeyValueStore } from '../../../../dev/fakes/memoryStores';
import { migrateStorage } from './migrations';

test('runs each migration added since the stored version once', () => {
  const storage = new MemoryKeyValueStore();
  const appliedVersions = [];
  const migrations = [2, 3].map((version) => () => appliedVersions.push(version));
  migrateStorage(storage, migrations.slice(0, 1));

  migrateStorage(storage, migrations);
  migrateStorage(storage, migrations);

  expect(appliedVersions).toEqual([3]);
});
