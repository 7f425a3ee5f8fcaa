import { expect, test } from 'vitest';

import { createTask, taskSchema } from './task';
import { createTurnpoint } from './testFactories';

function createTurnpoints(roles) {
  return roles.map((role, index) => createTurnpoint(index * 5000, 0, { role }));
}

test('createTask keeps only the task fields of a plan', () => {
  const turnpoints = createTurnpoints([undefined, undefined]);

  const task = createTask({ name: 'Sunday', type: 'open', turnpoints, race: null });

  expect(task).toEqual({ type: 'open', turnpoints });
});

test.each([2, 5])('rejects a triangle with %i turnpoints', (count) => {
  const turnpoints = createTurnpoints(Array.from({ length: count }));

  const result = taskSchema.safeParse({ type: 'triangle', turnpoints });

  expect(result.error.issues[0].message).toBe(
    'A triangle has three turnpoints, or a start and three corners.',
  );
});

test.each([
  [['takeoff', 'start', 'speed_section_end'], true],
  [['start', undefined], true],
  [[undefined, 'takeoff'], false],
  [['start', 'start'], false],
  [['speed_section_end', 'start'], false],
])('validates the roles %j as %s', (roles, isValid) => {
  const result = taskSchema.safeParse({ type: 'goal', turnpoints: createTurnpoints(roles) });

  expect(result.success).toBe(isValid);
});
