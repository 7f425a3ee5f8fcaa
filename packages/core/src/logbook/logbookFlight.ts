import type { CountableFlight } from './countedFlights';
import type { FlightSummary } from './flightSummary';

/** The equipment that a flight names. equipmentId is the wing. */
export interface FlightEquipment {
  equipmentId: string | null;
  harnessId: string | null;
  reserveId: string | null;
  motorId: string | null;
}

/** The fields of a stored flight that totals, bests, badges and the search read. */
export interface LogbookFlight extends CountableFlight, FlightSummary, FlightEquipment {
  siteName: string;
  notes: string;
}
