import { HOUR_MS } from '../time';
import { selectCountedFlights } from './countedFlights';
import type { FlightEquipment, LogbookFlight } from './logbookFlight';

const MONTHS_PER_YEAR = 12;

export interface FlightTotals {
  flightCount: number;
  airtimeMs: number;
  /** The sum of the free distances. */
  distanceM: number;
}

export function sumFlights(countedFlights: readonly LogbookFlight[]): FlightTotals {
  const totals = { flightCount: countedFlights.length, airtimeMs: 0, distanceM: 0 };
  for (const flight of countedFlights) {
    totals.airtimeMs += flight.durationMs;
    totals.distanceM += flight.freeDistanceM ?? 0;
  }
  return totals;
}

/** Returns the totals of January to December. */
export function sumFlightsByMonth(countedFlights: readonly LogbookFlight[]): FlightTotals[] {
  const flightsByMonth = Array.from({ length: MONTHS_PER_YEAR }, (): LogbookFlight[] => []);
  for (const flight of countedFlights) {
    flightsByMonth[Number(flight.localDate.slice(5, 7)) - 1].push(flight);
  }
  return flightsByMonth.map(sumFlights);
}

export function hasEquipment(flight: FlightEquipment, itemId: string): boolean {
  return (
    flight.equipmentId === itemId ||
    flight.harnessId === itemId ||
    flight.reserveId === itemId ||
    flight.motorId === itemId
  );
}

/**
 * Returns an item's use, including its use before the logbook. Overlaps are resolved among the
 * flights that name the item, so a duplicate without equipment takes no hours from it.
 */
export function getEquipmentUsage(
  item: { id: string; priorHours: number; priorFlightCount: number },
  flights: readonly LogbookFlight[],
): Pick<FlightTotals, 'flightCount' | 'airtimeMs'> {
  const itemFlights = flights.filter((flight) => hasEquipment(flight, item.id));
  const { flightCount, airtimeMs } = sumFlights(selectCountedFlights(itemFlights, 'totals'));
  return {
    flightCount: item.priorFlightCount + flightCount,
    airtimeMs: item.priorHours * HOUR_MS + airtimeMs,
  };
}
