import { routes, type Flight, type SharedFlight } from '@flight-logger/contract';
import {
  filterTrack,
  getFlightTimeRange,
  parseIgc,
  sliceTrack,
  type TrackPoint,
} from '@flight-logger/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import type { Account } from '../../account';
import { UserFacingError } from '../../api/errorMessages';
import { useAccount } from '../../RuntimeContext';
import { isAwaitingUpload } from '../../sync/flightCollection';
import { useEntity } from '../../sync/hooks';

/** Returns the pilot's own flights, newest first. */
export function useOwnFlights(): readonly Flight[] {
  const { records, timeline } = useAccount().data.flights;
  useSyncExternalStore(records.subscribe, () => records.writeCount);
  return timeline.getNewestFirst();
}

interface FlightLookup {
  flight?: Flight | SharedFlight;
  /** Set if the flight is the pilot's own, in which case no request is made. */
  ownFlight?: Flight;
  query: UseQueryResult<SharedFlight>;
}

export function useFlight(flightId: string): FlightLookup {
  const { data, api } = useAccount();
  const ownFlight = useEntity(data.flights, flightId);
  const query = useQuery({
    queryKey: ['flights', flightId],
    queryFn: () => api.request(routes.getFlight, { params: { id: flightId } }),
    enabled: !data.flights.records.get(flightId),
  });
  return { flight: ownFlight ?? (query.isError ? undefined : query.data), ownFlight, query };
}

/** Returns the filtered points of the whole file for an own flight, and of the flight alone otherwise. */
export async function loadTrackPoints(
  { data, tracks, api }: Account,
  flightId: string,
): Promise<TrackPoint[]> {
  const ownFlight = data.flights.get(flightId);
  if (ownFlight && isAwaitingUpload(ownFlight) && !data.flights.hasTrackFile(flightId)) {
    throw new UserFacingError(
      'The track is still on the phone that saved it. Open the app there to upload it.',
    );
  }
  const bytes = ownFlight
    ? await tracks.loadFile(flightId)
    : await api.fetchBytes(routes.getFlightTrack, { params: { id: flightId } });
  return filterTrack(parseIgc(new TextDecoder().decode(bytes)).points);
}

interface FlightTrack {
  /** From takeoff to landing; undefined until loaded. */
  points?: TrackPoint[];
  /** Its data includes the ground time of an own flight. */
  query: UseQueryResult<TrackPoint[]>;
}

/** Loads the track of an own or another pilot's flight. Do not call it for a manual flight. */
export function useFlightTrack(flightId: string): FlightTrack {
  const account = useAccount();
  const ownFlight = useEntity(account.data.flights, flightId);
  const query = useQuery({
    queryKey: ['tracks', flightId],
    queryFn: () => loadTrackPoints(account, flightId),
    // An own flight's file never changes, and may be on the phone already.
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    // A long track is several megabytes: neither keep it after its screens close nor compare it.
    gcTime: 0,
    structuralSharing: false,
  });
  const { startAt, endAt } = ownFlight ?? {};
  const points = useMemo(
    () =>
      query.data && startAt && endAt
        ? sliceTrack(query.data, getFlightTimeRange({ startAt, endAt }))
        : query.data,
    [query.data, startAt, endAt],
  );
  return { points, query };
}
