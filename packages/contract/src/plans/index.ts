import { raceSettingsSchema, taskSchema } from '@flight-logger/core';
import { z } from 'zod';

import { defineRoute } from '../route';
import {
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  latSchema,
  lonSchema,
  MAX_NAME_LENGTH,
} from '../scalars';

/** type, turnpoints and race form one task, so an edit of any of them sends all three. */
export const planFieldsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
  date: dateSchema.nullable(),
  type: taskSchema.shape.type,
  turnpoints: taskSchema.shape.turnpoints,
  race: raceSettingsSchema.nullable(),
  published: z.boolean(),
});
export type PlanFields = z.infer<typeof planFieldsSchema>;

export const planSchema = planFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  optimisedDistanceM: z.int(),
});
export type Plan = z.infer<typeof planSchema>;

/** A published plan. It has no date, which would tell strangers where its author will be. */
const sharedRouteSchema = planSchema
  .pick({ name: true, type: true, turnpoints: true, race: true, optimisedDistanceM: true })
  .extend({
    id: idSchema,
    /** Null once the author has requested the deletion of their account. */
    authorName: z.string().nullable(),
  });
export type SharedRoute = z.infer<typeof sharedRouteSchema>;

export const SHARED_ROUTE_PAGE_SIZE = 30;
export const MAX_PLAN_COUNT = 5000;

const queryIntegerSchema = z.coerce.number().pipe(z.int32().min(0));

const sharedRouteFilterSchema = z
  .object({
    lat: z.coerce.number().pipe(latSchema).optional(),
    lon: z.coerce.number().pipe(lonSchema).optional(),
    /** Inclusive bound on optimisedDistanceM. */
    minDistanceM: queryIntegerSchema.optional(),
    /** Exclusive bound on optimisedDistanceM. */
    maxDistanceM: queryIntegerSchema.optional(),
    offset: queryIntegerSchema.optional(),
  })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'Expected both lat and lon, or neither',
  );
export type SharedRouteFilter = z.infer<typeof sharedRouteFilterSchema>;

export const planRoutes = {
  listSharedRoutes: defineRoute({
    method: 'get',
    path: '/routes',
    summary: 'List published routes: by distance of their start from lat and lon, or newest first',
    access: 'session',
    query: sharedRouteFilterSchema,
    response: z.array(sharedRouteSchema),
  }),
  getSharedRoute: defineRoute({
    method: 'get',
    path: '/routes/:id',
    summary: 'Get a published route',
    access: 'session',
    params: idParamsSchema,
    response: sharedRouteSchema,
  }),
};
