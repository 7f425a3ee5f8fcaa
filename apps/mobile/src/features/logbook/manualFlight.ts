import {
  DEFAULT_FLIGHT_DETAILS,
  flightFieldsSchema,
  type Flight,
  type FlightFields,
} from '@flight-logger/contract';
import {
  DAY_MS,
  DISTANCE_UNITS,
  formatInstant,
  formatLocalTime,
  getFlightTimeRange,
  HOUR_MS,
  isOverlapping,
  MINUTE_MS,
  summarizeUntrackedFlight,
  type Units,
} from '@flight-logger/core';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { RuntimeServices } from '../../services';
import type { PilotData } from '../../sync/pilotData';
import { createDecimalTextSchema, formatDecimalText } from '../../ui/decimalText';

const EARLIEST_YEAR = '1960';

/** What a manual flight has in place of a track. */
export type ManualEntry = Pick<
  FlightFields,
  'startAt' | 'endAt' | 'utcOffsetMinutes' | 'manualDistanceM'
>;

export interface ManualEntryValues {
  date: string;
  time: string;
  hours: string;
  minutes: string;
  distance: string;
}

interface ManualEntryOptions {
  units: Units;
  latestDate: string;
  /** The default is the phone's offset on the flight's date. */
  utcOffsetMinutes?: number;
}

export function createManualEntrySchema(
  options: ManualEntryOptions,
): z.ZodType<ManualEntry, ManualEntryValues> {
  return z
    .object({
      date: z.iso
        .date('Choose a date.')
        .refine(
          (date) => date >= EARLIEST_YEAR && date <= options.latestDate,
          `Choose a date from ${EARLIEST_YEAR} to today.`,
        ),
      time: z.iso.time({ precision: -1, error: 'Choose a time.' }),
      hours: createDecimalTextSchema(
        z
          .number()
          .min(0)
          .max(DAY_MS / HOUR_MS),
      ),
      minutes: createDecimalTextSchema(
        z
          .number()
          .min(0)
          .max(DAY_MS / MINUTE_MS),
      ),
      distance: createDecimalTextSchema(
        flightFieldsSchema.shape.manualDistanceM.unwrap(),
        DISTANCE_UNITS[options.units.distance],
      ),
    })
    .transform(({ date, time, hours, minutes, distance }, context) => {
      const durationMs = Math.round((hours ?? 0) * 60 + (minutes ?? 0)) * MINUTE_MS;
      if (durationMs === 0 || durationMs > DAY_MS) {
        context.addIssue({
          code: 'custom',
          path: ['minutes'],
          message: 'Enter an airtime from 1 min to 24 h.',
        });
        return z.NEVER;
      }
      const utcOffsetMinutes =
        options.utcOffsetMinutes ?? -Math.round(parseISO(`${date}T${time}`).getTimezoneOffset());
      const startMs = Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS;
      return {
        startAt: formatInstant(startMs),
        endAt: formatInstant(startMs + durationMs),
        utcOffsetMinutes,
        manualDistanceM: distance === null ? null : Math.round(distance),
      };
    });
}

export function getManualEntryValues(flight: Flight, units: Units): ManualEntryValues {
  const minuteCount = Math.round(flight.durationMs / MINUTE_MS);
  return {
    date: flight.localDate,
    time: formatLocalTime(Date.parse(flight.startAt), flight.utcOffsetMinutes),
    hours: String(Math.floor(minuteCount / 60)),
    minutes: String(minuteCount % 60),
    distance: formatDecimalText(flight.manualDistanceM, DISTANCE_UNITS[units.distance]),
  };
}

/** Returns the fields of entry that changedValues affect. The times must sync together. */
export function getManualEntryChanges(
  entry: ManualEntry,
  changedValues: Partial<ManualEntryValues>,
): Partial<ManualEntry> {
  const { manualDistanceM, ...times } = entry;
  const { distance, ...changedTimeValues } = changedValues;
  return {
    ...(Object.keys(changedTimeValues).length > 0 && times),
    ...(distance !== undefined && { manualDistanceM }),
  };
}

export function findOverlappingFlight(
  data: PilotData,
  entry: ManualEntry,
  excludedId?: string,
): Flight | undefined {
  const timeRange = getFlightTimeRange(entry);
  return data.flights
    .getAll()
    .find(
      (flight) => flight.id !== excludedId && isOverlapping(getFlightTimeRange(flight), timeRange),
    );
}

export function addManualFlight(
  services: Pick<RuntimeServices, 'clock' | 'crypto'>,
  data: PilotData,
  fields: ManualEntry & Partial<FlightFields>,
  id: string = services.crypto.createId(),
): Flight {
  const flight: Flight = {
    ...DEFAULT_FLIGHT_DETAILS,
    ...fields,
    ...summarizeUntrackedFlight(fields),
    id,
    source: 'manual',
    pilotId: data.pilotId,
    createdAt: formatInstant(services.clock.getTimeMs()),
    trackSha256: null,
    trackFileKey: null,
    analysisVersion: null,
  };
  data.flights.create(flight);
  return flight;
}

export function updateManualFlight(
  data: PilotData,
  flightId: string,
  changes: Partial<FlightFields>,
): void {
  const flight = data.flights.get(flightId);
  if (!flight || Object.keys(changes).length === 0) {
    return;
  }
  const { localDate, durationMs, freeDistanceM } = summarizeUntrackedFlight({
    ...flight,
    ...changes,
  });
  data.flights.update(flightId, { ...changes, localDate, durationMs, freeDistanceM });
}
