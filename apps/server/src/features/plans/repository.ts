import { entityTypes, MAX_PLAN_COUNT, type Plan, type PlanFields } from '@flight-logger/contract';
import { createTask, getTaskDistanceM, taskSchema } from '@flight-logger/core';
import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { checkCountLimit, HttpError } from '../../http/errors';
import type { CollectionRepository } from '../sync/repository';
import { plans, sharedRoutes } from './tables';

/** Also checks the rules that span several fields, which a PATCH's own schema cannot. */
function computeDistanceM(fields: PlanFields): number {
  const result = taskSchema.safeParse(createTask(fields));
  if (!result.success) {
    throw new HttpError('invalid_request', z.prettifyError(result.error));
  }
  return getTaskDistanceM(result.data);
}

async function deleteSharedRoute(transaction: Database, planId: string): Promise<void> {
  await transaction.delete(sharedRoutes).where(eq(sharedRoutes.planId, planId));
}

async function updateSharedRoute(transaction: Database, plan: Plan): Promise<void> {
  if (!plan.published) {
    await deleteSharedRoute(transaction, plan.id);
    return;
  }
  const { name, type, turnpoints, race, optimisedDistanceM } = plan;
  const [{ lat: startLat, lon: startLon }] = turnpoints;
  const copy = { name, type, turnpoints, race, optimisedDistanceM, startLat, startLon };
  await transaction
    .insert(sharedRoutes)
    .values({ ...copy, planId: plan.id })
    .onConflictDoUpdate({ target: sharedRoutes.planId, set: copy });
}

export const planRepository: CollectionRepository<Plan, PlanFields> = {
  entityType: entityTypes.plans,

  findByIds: (database, ids) => database.select().from(plans).where(inArray(plans.id, ids)),

  async insert(transaction, { id, pilotId }, fields) {
    const planCount = await transaction.$count(plans, eq(plans.ownerId, pilotId));
    checkCountLimit(planCount, MAX_PLAN_COUNT, 'plans');
    const plan = { ...fields, id, ownerId: pilotId, optimisedDistanceM: computeDistanceM(fields) };
    await transaction.insert(plans).values(plan);
    await updateSharedRoute(transaction, plan);
  },

  async update(transaction, { id }, changes) {
    const [stored] = await transaction.select().from(plans).where(eq(plans.id, id));
    const plan = { ...stored, ...changes };
    if (Object.keys(taskSchema.shape).some((fieldName) => fieldName in changes)) {
      plan.optimisedDistanceM = computeDistanceM(plan);
    }
    await transaction.update(plans).set(plan).where(eq(plans.id, id));
    await updateSharedRoute(transaction, plan);
  },

  async delete(transaction, { id }) {
    await deleteSharedRoute(transaction, id);
    await transaction.delete(plans).where(eq(plans.id, id));
  },
};
