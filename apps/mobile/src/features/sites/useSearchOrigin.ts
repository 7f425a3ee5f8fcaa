import { getTakeoffPosition, type LatLon } from '@flight-logger/core';
import { useMemo } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { useOwnFlights } from '../flights/queries';
import { useSite } from './queries';
import { usePhonePosition } from './usePhonePosition';

export interface SearchOrigin {
  position: LatLon;
  /** Completes "Nearest to". */
  label: string;
}

/** Returns the phone's position, or else the home site, or else the pilot's last takeoff. */
export function useSearchOrigin(): SearchOrigin | undefined {
  const phonePosition = usePhonePosition();
  const { homeSiteId } = useSingleton(useAccount().data.profile);
  const homeSite = useSite(homeSiteId).site;
  const lastFlight = useOwnFlights().find(getTakeoffPosition);
  return useMemo(() => {
    if (phonePosition) {
      return { position: phonePosition, label: 'you' };
    }
    if (homeSite) {
      return { position: { lat: homeSite.lat, lon: homeSite.lon }, label: homeSite.name };
    }
    const position = lastFlight && getTakeoffPosition(lastFlight);
    return position && { position, label: 'your last takeoff' };
  }, [phonePosition, homeSite, lastFlight]);
}
