import type { Flight } from '@flight-logger/contract';

import type { DiagnosticLog } from '../../../diagnostics/diagnosticLog';
import { formatFlightStart } from '../formatFlightStart';
import { getImportErrorMessage } from '../importErrorMessages';

/** The outcome for one flight, or for a file that gave none. */
export interface ImportResult {
  status: 'imported' | 'duplicate' | 'failed';
  /** The name of the file or, if there is none, of the flight. */
  name: string;
  message: string;
  /** Set for the status imported. */
  flightId?: string;
}

export function createSuccess(
  name: string,
  flight: Pick<Flight, 'id' | 'startAt' | 'utcOffsetMinutes'>,
): ImportResult {
  return { status: 'imported', name, message: formatFlightStart(flight), flightId: flight.id };
}

export function createFailure(name: string, error: unknown, log: DiagnosticLog): ImportResult {
  log.recordError('Import', error);
  return { status: 'failed', name, message: getImportErrorMessage(error) };
}

export function getImportedIds(results: ImportResult[]): string[] {
  return results.flatMap(({ flightId }) => flightId ?? []);
}
