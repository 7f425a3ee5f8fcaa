import { entityTypes, type Plan, type PlanFields } from '@flight-logger/contract';
import { getTaskDistanceM, type Task } from '@flight-logger/core';

import type { RuntimeServices } from '../../services';
import type { KeyValueStore } from '../../services/keyValueStore';
import { Collection } from '../../sync/collection';

export type PlanDetails = Pick<PlanFields, 'name' | 'date' | 'published'>;
type TaskFields = Pick<Plan, 'type' | 'turnpoints' | 'race' | 'optimisedDistanceM'>;

/** These fields are always written together, so that two devices' tasks never merge. */
export function getTaskFields(task: Task): TaskFields {
  const { type, turnpoints, race = null } = task;
  return { type, turnpoints, race, optimisedDistanceM: getTaskDistanceM(task) };
}

export class PlanCollection extends Collection<Plan> {
  constructor(
    pilotStorage: KeyValueStore,
    private readonly ownerId: string,
    private readonly services: RuntimeServices,
  ) {
    super(entityTypes.plans, pilotStorage, services.clock);
  }

  /** Returns the id of the new plan. */
  createPlan(details: PlanDetails, task: Task): string {
    const id = this.services.crypto.createId();
    this.create({ id, ownerId: this.ownerId, ...details, ...getTaskFields(task) });
    return id;
  }

  /** While an edited task waits in the outbox, the server's distance is that of the old task. */
  protected override keepComputedFields(merged: Plan, local: Plan, server: Plan): Plan {
    const hasUnsentTask = merged.turnpoints !== server.turnpoints;
    return hasUnsentTask ? { ...merged, optimisedDistanceM: local.optimisedDistanceM } : merged;
  }
}
