import { randomUUID } from 'node:crypto';

import type { PlanFields } from '@flight-logger/contract';
import type { Task } from '@flight-logger/core';

import { createRaceSettings, createTurnpoint } from '../../packages/core/src/tasks/testFactories';
import { requireSuccess } from './httpClient';
import type { TestPilot } from './pilots';

/** Runs east along the equator: 9,600 m to the edge of Ridge, and 19,600 m to that of Lake. */
export const STRAIGHT_TASK: Task = {
  type: 'open',
  turnpoints: [
    createTurnpoint(0, 0, { name: 'Launch' }),
    createTurnpoint(10_000, 0, { name: 'Ridge' }),
    createTurnpoint(20_000, 0, { name: 'Lake' }),
  ],
};

/** Has everything that the planner cannot enter: roles, a gate, a goal line and a large radius. */
export const RACE_TASK: Task = {
  type: 'goal',
  turnpoints: [
    { name: 'D01', lat: 45.85, lon: 6.22, radiusM: 400, role: 'takeoff', altitudeM: 956 },
    { name: 'B12', lat: 45.95, lon: 6.22, radiusM: 15_000, role: 'start', description: 'Peak' },
    { name: 'A03', lat: 45.7, lon: 6.22, radiusM: 1000, role: 'speed_section_end' },
    { name: 'A03', lat: 45.7, lon: 6.22, radiusM: 50 },
  ],
  race: createRaceSettings({ gateTimes: ['11:00:00Z'], goalType: 'line' }),
};

export const PLAN_DETAILS = { name: 'Sunday', date: null, published: false };

export function buildPlanFields(overrides: Partial<PlanFields> = {}): PlanFields {
  return { ...PLAN_DETAILS, ...STRAIGHT_TASK, race: null, ...overrides };
}

/** Stores a plan through the API and returns its id. */
export async function createPlan(
  pilot: TestPilot,
  overrides?: Partial<PlanFields>,
): Promise<string> {
  const id = randomUUID();
  const fields = buildPlanFields(overrides);
  requireSuccess(await pilot.client.put(`/plans/${id}`, { fields, updatedAt: {} }));
  return id;
}
