import {
  DEFAULT_PROFILE_FIELDS,
  DEFAULT_SETTINGS_FIELDS,
  entityTypes,
  type Equipment,
  type Profile,
  type Settings,
} from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import { PlanCollection } from '../features/plans/planCollection';
import type { RuntimeServices } from '../services';
import type { Clock } from '../services/clock';
import type { KeyValueStore } from '../services/keyValueStore';
import { createScopedStore } from '../storage/scopedStore';
import { Collection } from './collection';
import { FlightCollection } from './flightCollection';
import { Singleton } from './singleton';

/** Everything that this phone holds for one pilot. It needs no session and no network. */
export class PilotData {
  /** The FileStore directory for this pilot's files. */
  readonly directory: string;
  /** This pilot's part of the key-value store. Features keep state that does not sync here too. */
  readonly storage: KeyValueStore;
  readonly clock: Clock;
  readonly profile: Singleton<Profile>;
  readonly settings: Singleton<Settings>;
  readonly flights: FlightCollection;
  readonly equipment: Collection<Equipment>;
  readonly plans: PlanCollection;

  constructor(
    readonly pilotId: string,
    services: RuntimeServices,
  ) {
    const { clock } = services;
    this.clock = clock;
    this.directory = `pilots/${pilotId}`;
    this.storage = createScopedStore(services.keyValueStore, this.directory);
    this.profile = new Singleton(entityTypes.profiles, this.storage, clock, {
      ...DEFAULT_PROFILE_FIELDS,
      id: pilotId,
      createdAt: formatInstant(clock.getTimeMs()),
    });
    this.settings = new Singleton(entityTypes.settings, this.storage, clock, {
      ...DEFAULT_SETTINGS_FIELDS,
      id: pilotId,
    });
    this.flights = new FlightCollection(this.storage, this.directory, services);
    this.equipment = new Collection(entityTypes.equipment, this.storage, clock);
    this.plans = new PlanCollection(this.storage, pilotId, services);
  }

  /** In sending order: a privacy change never waits behind a season of flights. */
  getCollections(): Collection[] {
    return [
      this.settings.collection,
      this.profile.collection,
      this.equipment,
      this.plans,
      this.flights,
    ];
  }
}
