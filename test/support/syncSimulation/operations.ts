import { DAY_MS, formatIgc, MINUTE_MS } from '@flight-logger/core';

import { createStraightTrack } from '../../../dev/simulator';
import type { Random } from '../../../dev/simulator/random';
import type { TestPhone } from '../phone';
import type { FaultyTransport } from './faultyTransport';
import type { LogbookModel, ModelFields } from './logbookModel';
import { restartApp } from './restartApp';

interface OperationContext {
  phone: TestPhone;
  model: LogbookModel;
  transport: FaultyTransport;
  random: Random;
  operationIndex: number;
}

type Operation = (context: OperationContext) => unknown;

const FIRST_TAKEOFF_MS = Date.parse('2020-01-01T11:00:00Z');
// Edits go to the newest few flights, so that phones often edit the same field.
const EDITED_FLIGHT_COUNT = 2;
const MAX_CLOCK_CHANGE_MS = 100 * DAY_MS;

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random.getUniform(0, items.length))];
}

function pickFlightId({ phone, random }: OperationContext): string | undefined {
  const flights = phone.account.data.flights.getAll().slice(-EDITED_FLIGHT_COUNT);
  return flights.length > 0 ? pickItem(random, flights).id : undefined;
}

async function saveFlight({ phone, model, operationIndex }: OperationContext): Promise<void> {
  const startMs = FIRST_TAKEOFF_MS + operationIndex * 10 * MINUTE_MS;
  const points = createStraightTrack({ startMs, durationMs: MINUTE_MS, speedKmh: 30 });
  const fields: ModelFields = { notes: '', siteName: '', visibility: 'private' };
  const { id } = await phone.saveFlight(fields, points);
  model.flightById.set(id, { fields, igcText: formatIgc(points) });
}

function editFlight(context: OperationContext): void {
  const { phone, model, random, operationIndex } = context;
  const id = pickFlightId(context);
  const changes = pickItem<Partial<ModelFields>>(random, [
    { notes: `Notes ${operationIndex}` },
    { siteName: `Site ${operationIndex}` },
    { visibility: pickItem(random, ['private', 'friends', 'public'] as const) },
  ]);
  if (id) {
    phone.account.data.flights.update(id, changes);
    model.editFlight(id, changes);
  }
}

function deleteFlight(context: OperationContext): void {
  const id = pickFlightId(context);
  if (id) {
    context.phone.account.data.flights.delete(id);
    context.model.flightById.delete(id);
  }
}

function changeConnectivity({ phone, random }: OperationContext): void {
  phone.services.network.setOnline(random.getUniform() < 0.7);
}

/** Nothing can tell the true time of an unsent edit once its clock has changed, so those wait. */
function changeClock({ phone, random }: OperationContext): void {
  const changeMs = Math.round(random.getUniform(-MAX_CLOCK_CHANGE_MS, MAX_CLOCK_CHANGE_MS));
  if (phone.account.data.flights.records.pendingIds.size === 0) {
    phone.services.clock.advanceTime(changeMs);
  }
}

const WEIGHTED_OPERATIONS: [number, Operation][] = [
  [3, saveFlight],
  [12, editFlight],
  [1, deleteFlight],
  [3, changeConnectivity],
  [1, changeClock],
  [1, ({ phone }) => restartApp(phone)],
  [5, ({ transport }) => transport.deliverDelayedResponses()],
  [4, ({ transport }) => transport.repeatOlderWrites()],
];

const OPERATIONS = WEIGHTED_OPERATIONS.flatMap(([weight, operation]) =>
  Array<Operation>(weight).fill(operation),
);

export async function runRandomOperation(context: OperationContext): Promise<void> {
  await pickItem(context.random, OPERATIONS)(context);
}
