import type { SharedFlight } from '@flight-logger/contract';
import { getFlightTimeRange, sliceTrack } from '@flight-logger/core';
import { useState } from 'react';

import { UserFacingError } from '../../api/errorMessages';
import { useAccount } from '../../RuntimeContext';
import type { ReplayFlight } from '../../services/terrainView';
import { loadTrackPoints } from '../flights/queries';
import { createReplayFlight } from './replayFlight';

/** Distinct from the climb colours. Their number limits the flights that can be added. */
const ADDED_PILOT_COLORS = ['#15803d', '#c026d3', '#0f766e', '#7c3aed', '#92400e', '#be185d'];

/** The other pilots' flights in a group replay. */
export interface AddedFlights {
  flights: ReplayFlight[];
  addFlight(flight: SharedFlight): Promise<void>;
  removeFlight(flightId: string): void;
}

function appendFlight(flights: ReplayFlight[], flight: ReplayFlight): ReplayFlight[] {
  const color = ADDED_PILOT_COLORS.find((candidate) =>
    flights.every((other) => other.color !== candidate),
  );
  const isAdded = flights.some((other) => other.id === flight.id);
  return color && !isAdded ? [...flights, { ...flight, color }] : flights;
}

export function useAddedFlights(): AddedFlights {
  const account = useAccount();
  const [flights, setFlights] = useState<ReplayFlight[]>([]);
  return {
    flights,
    async addFlight(flight) {
      if (flights.length >= ADDED_PILOT_COLORS.length) {
        throw new UserFacingError(
          `You can add ${ADDED_PILOT_COLORS.length} flights. Remove one first.`,
        );
      }
      const points = sliceTrack(
        await loadTrackPoints(account, flight.id),
        getFlightTimeRange(flight),
      );
      if (points.length < 2) {
        throw new UserFacingError('This flight has no track to show.');
      }
      const replayFlight = createReplayFlight(flight, points);
      setFlights((previousFlights) => appendFlight(previousFlights, replayFlight));
    },
    removeFlight(flightId) {
      setFlights((previousFlights) => previousFlights.filter((flight) => flight.id !== flightId));
    },
  };
}
