import type { Equipment, Flight } from '@flight-logger/contract';
import { formatLocalTime, MINUTE_MS, selectCountedFlights } from '@flight-logger/core';
import Papa from 'papaparse';

import { getEquipmentName } from '../equipment/equipment';

// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// A spreadsheet set to another separator also starts a cell after a semicolon, tab or line break.
const FORMULA_START = /(^|[;\t\r\n])([ "]*[=+\-@])/g;

type Cell = string | number | null | undefined;

function escapeFormulas(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(FORMULA_START, "$1'$2") : cell;
}

function convertToKilometres(distanceM: number | null | undefined): Cell {
  return typeof distanceM === 'number' ? distanceM / 1000 : null;
}

/** Formats one row per flight, in metric units and the takeoff's local time. */
export function formatLogbookCsv(
  flights: readonly Flight[],
  equipment: readonly Equipment[],
  trackPathBySha256: ReadonlyMap<string | null, string>,
): string {
  const nameById = new Map<string | null, string>(
    equipment.map((item) => [item.id, getEquipmentName(item)]),
  );
  const countedFlights = new Set(selectCountedFlights(flights, 'totals'));
  const columns: Record<string, (flight: Flight) => Cell> = {
    Date: (flight) => flight.localDate,
    Takeoff: (flight) => formatLocalTime(Date.parse(flight.startAt), flight.utcOffsetMinutes),
    Landing: (flight) => formatLocalTime(Date.parse(flight.endAt), flight.utcOffsetMinutes),
    'UTC offset (h)': (flight) => flight.utcOffsetMinutes / 60,
    'Airtime (min)': (flight) => Number((flight.durationMs / MINUTE_MS).toFixed(1)),
    Site: (flight) => flight.siteName,
    Wing: (flight) => nameById.get(flight.equipmentId),
    Harness: (flight) => nameById.get(flight.harnessId),
    Reserve: (flight) => nameById.get(flight.reserveId),
    Motor: (flight) => nameById.get(flight.motorId),
    'Free distance (km)': (flight) => convertToKilometres(flight.freeDistanceM),
    'Total distance (km)': (flight) => convertToKilometres(flight.distanceM),
    'Route type': (flight) => flight.xcRoute?.routeType,
    'Route distance (km)': (flight) => convertToKilometres(flight.xcRoute?.distanceM),
    Points: (flight) => flight.xcRoute?.score,
    'Max altitude (m)': (flight) => flight.maxAltM,
    'Gain (m)': (flight) => flight.gainM,
    'Max speed (km/h)': (flight) => flight.maxSpeedKmh,
    'Average speed (km/h)': (flight) => flight.avgSpeedKmh,
    'Max climb (m/s)': (flight) => flight.maxClimbMs,
    'Max sink (m/s)': (flight) => flight.maxSinkMs,
    'Takeoff latitude': (flight) => flight.takeoffLat,
    'Takeoff longitude': (flight) => flight.takeoffLon,
    'Counts in totals': (flight) => (countedFlights.has(flight) ? 'yes' : 'no'),
    Source: (flight) => flight.source,
    Visibility: (flight) => flight.visibility,
    'Track file': (flight) => trackPathBySha256.get(flight.trackSha256),
    Notes: (flight) => flight.notes,
  };
  const rows = flights.map((flight) =>
    Object.values(columns).map((getCell) => escapeFormulas(getCell(flight))),
  );
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns), ...rows]);
}
