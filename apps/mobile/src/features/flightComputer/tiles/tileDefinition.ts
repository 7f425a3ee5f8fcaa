import type { FormattedQuantity } from '@flight-logger/core';

import type { Tone } from '../../../ui/theme';
import type { Format } from '../../profile/useFormat';
import type { FlightReadings } from '../flightReadings';

export interface TileDefinition {
  label: string;
  /** Explains the value in the list from which the pilot chooses. */
  description: string;
  getQuantity(readings: FlightReadings, format: Format): FormattedQuantity;
  /** A word beside the label that qualifies the value. */
  getNote?(readings: FlightReadings): string | undefined;
  /** The colour that fills the tile. */
  getTone?(readings: FlightReadings): Tone | undefined;
  /** The true bearing of an arrow beside the value. */
  getBearingDeg?(readings: FlightReadings): number | undefined;
}
