import type { Entity } from '@flight-logger/contract';
import { useSyncExternalStore } from 'react';

import type { Collection } from './collection';
import type { Singleton } from './singleton';

export function useEntities<Value extends Entity>(collection: Collection<Value>): readonly Value[] {
  const { records } = collection;
  // React reads the snapshot after every write, so it is a counter: the list is built once a render.
  useSyncExternalStore(records.subscribe, () => records.writeCount);
  return collection.getAll();
}

export function useEntity<Value extends Entity>(
  collection: Collection<Value>,
  id: string,
): Value | undefined {
  return useSyncExternalStore(collection.records.subscribe, () => collection.get(id));
}

export function useSingleton<Value extends Entity>(singleton: Singleton<Value>): Value {
  return useSyncExternalStore(singleton.collection.records.subscribe, () => singleton.get());
}
