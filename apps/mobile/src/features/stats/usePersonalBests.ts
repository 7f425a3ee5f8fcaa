import { getPersonalBests, type PersonalBest } from '@flight-logger/core';
import { useMemo } from 'react';

import { useOwnFlights } from '../flights/queries';

export function usePersonalBests(): PersonalBest[] {
  const flights = useOwnFlights();
  return useMemo(() => getPersonalBests(flights), [flights]);
}
