import { randomUUID } from 'node:crypto';

import type { EquipmentFields, EquipmentKind, FlightFields } from '@flight-logger/contract';

import { addEquipment } from '../../apps/mobile/src/features/equipment/equipment';
import { addManualFlight } from '../../apps/mobile/src/features/logbook/manualFlight';
import type { RuntimeServices } from '../../apps/mobile/src/services';
import { PilotData } from '../../apps/mobile/src/sync/pilotData';
import { FakeServices } from '../../dev/fakes/fakeServices';

/** Each function returns the id of the record that it adds. */
interface LogbookWriter {
  data: PilotData;
  addItem(kind: EquipmentKind, fields?: Partial<EquipmentFields>): string;
  /** Adds a manual flight of 10 km from 12:00 to 13:00 UTC. */
  addFlight(date: string, fields?: Partial<FlightFields>): string;
}

export function createLogbookWriter(services: RuntimeServices, data: PilotData): LogbookWriter {
  return {
    data,
    addItem: (kind, fields) => addEquipment(services, data, { kind, model: kind, ...fields }).id,
    addFlight: (date, fields) =>
      addManualFlight(services, data, {
        startAt: `${date}T12:00:00.000Z`,
        endAt: `${date}T13:00:00.000Z`,
        utcOffsetMinutes: 0,
        manualDistanceM: 10_000,
        ...fields,
      }).id,
  };
}

/** Returns a pilot's data with no server behind it. */
export function createOfflinePilot(): LogbookWriter {
  const services = new FakeServices('', { fetch, createSocket: (url) => new WebSocket(url) });
  return createLogbookWriter(services, new PilotData(randomUUID(), services));
}
