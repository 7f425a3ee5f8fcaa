import type { LatLon } from '@flight-logger/core';
import { useEffect, useRef } from 'react';

import { useAccount } from '../../RuntimeContext';

/** Downloads the takeoffs around the first position, since the landing may have no signal. */
export function usePreloadSites(position: LatLon | undefined): void {
  const { sites } = useAccount();
  const hasRequested = useRef(false);
  useEffect(() => {
    if (position && !hasRequested.current) {
      hasRequested.current = true;
      void sites.loadNear(position);
    }
  }, [position, sites]);
}
