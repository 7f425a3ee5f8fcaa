import { expect, test } from 'vitest';

import { createLogbookFlight } from './testFactories';
import { getEquipmentUsage, sumFlights, sumFlightsByMonth } from './totals';

test('sums free distance, not track length', () => {
  const flights = [
    createLogbookFlight({ freeDistanceM: 6000, distanceM: 90_000 }),
    createLogbookFlight({ freeDistanceM: null }),
  ];

  expect(sumFlights(flights)).toEqual({ flightCount: 2, airtimeMs: 3_600_000, distanceM: 6000 });
});

test('sums each month separately', () => {
  const starts = ['2026-01-31T12:00', '2026-12-01T12:00', '2026-12-02T12:00'];

  const totals = sumFlightsByMonth(starts.map((start) => createLogbookFlight({ start })));

  expect(totals.map(({ flightCount }) => flightCount)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2,
  ]);
});

test.each(['equipmentId', 'harnessId', 'reserveId', 'motorId'])(
  'adds the flights that name an item as %s to its prior use',
  (fieldName) => {
    const flights = [
      createLogbookFlight({ [fieldName]: 'item', source: 'manual' }),
      createLogbookFlight({ start: '2026-05-03T12:00' }),
    ];

    const usage = getEquipmentUsage({ id: 'item', priorHours: 1.5, priorFlightCount: 4 }, flights);

    expect(usage).toEqual({ flightCount: 5, airtimeMs: 7_200_000 });
  },
);

test.each([
  ['item', 2_400_000],
  [null, 1_800_000],
])(
  'counts a flight once for its wing when the longer duplicate names %s',
  (equipmentId, airtimeMs) => {
    const flights = [
      createLogbookFlight({ id: 'phone', equipmentId: 'item' }),
      createLogbookFlight({ id: 'vario', equipmentId, durationMinutes: 40 }),
    ];

    const usage = getEquipmentUsage({ id: 'item', priorHours: 0, priorFlightCount: 0 }, flights);

    expect(usage).toEqual({ flightCount: 1, airtimeMs });
  },
);
