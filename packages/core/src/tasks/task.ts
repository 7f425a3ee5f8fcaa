import { z } from 'zod';

export const TASK_TYPES = ['open', 'out_return', 'triangle', 'goal'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const DEFAULT_TURNPOINT_RADIUS_M = 400;
export const TRIANGLE_CORNER_COUNT = 3;

/** What a pilot can enter in the planner. */
export const PLANNER_LIMITS = {
  minTurnpointCount: 2,
  maxTurnpointCount: 20,
  minRadiusM: 100,
  maxRadiusM: 10_000,
} as const;

/** What any task can hold. Competition tasks have radii from 0 m to tens of kilometres. */
export const TASK_LIMITS = {
  maxTurnpointCount: 100,
  maxRadiusM: 500_000,
  maxGateCount: 100,
  maxNameLength: 200,
  maxDescriptionLength: 1000,
} as const;

const utcTimeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d:[0-5]\dZ$/);
const altitudeSchema = z.number().min(-1000).max(10_000);
// PostgreSQL's jsonb rejects null characters and unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
const textSchema = z.string().overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''));

export const turnpointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  radiusM: z.number().min(0).max(TASK_LIMITS.maxRadiusM),
  name: textSchema.max(TASK_LIMITS.maxNameLength),
  description: textSchema.max(TASK_LIMITS.maxDescriptionLength).optional(),
  /** Ground elevation above mean sea level. */
  altitudeM: altitudeSchema.optional(),
  /** The speed section of a race runs from `start` to `speed_section_end`. */
  role: z.enum(['takeoff', 'start', 'speed_section_end']).optional(),
});
export type Turnpoint = z.infer<typeof turnpointSchema>;

/** Times are HH:MM:SSZ, in UTC and without a date. */
export const raceSettingsSchema = z.object({
  earthModel: z.enum(['wgs84', 'fai_sphere']),
  takeoffOpenTime: utcTimeOfDaySchema.optional(),
  takeoffCloseTime: utcTimeOfDaySchema.optional(),
  startType: z.enum(['race', 'elapsed_time']),
  gateTimes: z.array(utcTimeOfDaySchema).max(TASK_LIMITS.maxGateCount),
  goalType: z.enum(['cylinder', 'line']),
  deadlineTime: utcTimeOfDaySchema.optional(),
  /** Minimum height above the ground at goal. */
  finishHeightM: altitudeSchema.optional(),
});
export type RaceSettings = z.infer<typeof raceSettingsSchema>;

function hasOrderedRoles(turnpoints: Turnpoint[]): boolean {
  const roleOrder = turnpointSchema.shape.role.unwrap().options;
  const ranks = turnpoints.flatMap(({ role }) => (role ? [roleOrder.indexOf(role)] : []));
  return (
    ranks.every((rank, index) => index === 0 || rank > ranks[index - 1]) &&
    turnpoints.every(({ role }, index) => index === 0 || role !== 'takeoff')
  );
}

/** A triangle starts at its first corner, or at one more turnpoint before its three corners. */
export function hasTriangleTurnpointCount({ length }: Turnpoint[]): boolean {
  return length === TRIANGLE_CORNER_COUNT || length === TRIANGLE_CORNER_COUNT + 1;
}

export const taskSchema = z
  .object({
    type: z.enum(TASK_TYPES),
    turnpoints: z
      .array(turnpointSchema)
      .min(PLANNER_LIMITS.minTurnpointCount, 'Add at least two turnpoints.')
      .max(TASK_LIMITS.maxTurnpointCount)
      .refine(
        hasOrderedRoles,
        'Put the takeoff first, and one start before one end of speed section.',
      ),
    race: raceSettingsSchema.optional(),
  })
  .refine(({ type, turnpoints }) => type !== 'triangle' || hasTriangleTurnpointCount(turnpoints), {
    path: ['turnpoints'],
    error: 'A triangle has three turnpoints, or a start and three corners.',
  });
export type Task = z.infer<typeof taskSchema>;

/** Returns the task of a stored plan, without the plan's other fields. */
export function createTask(plan: {
  type: TaskType;
  turnpoints: Turnpoint[];
  race?: RaceSettings | null;
}): Task {
  return { type: plan.type, turnpoints: plan.turnpoints, race: plan.race ?? undefined };
}
