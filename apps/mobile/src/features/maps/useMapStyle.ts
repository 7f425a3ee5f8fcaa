import { getMapStyleUrl, type MapTheme } from '@flight-logger/contract';
import { useCallback, useEffect, useState } from 'react';

import { useIsOnline } from '../../api/useIsOnline';
import { useServices } from '../../RuntimeContext';
import type { MapContent } from '../../services/mapView';
import { createBlankStyle } from './grid';
import { fetchAttributions } from './mapInfo';

// A map draws nothing until its style has loaded, and a weak signal can delay that for minutes.
const STYLE_TIMEOUT_MS = 8_000;
const RETRY_INTERVAL_MS = 20_000;

type FailedResource = 'style' | 'tiles';

interface MapStyleState extends Omit<MapContent, 'sources'> {
  /** True if tiles may be missing. Cached and downloaded ones are still drawn. */
  isDegraded: boolean;
}

/** Calls onReachable when the server responds: checked periodically and when the network returns. */
function useServerProbe(isEnabled: boolean, onReachable: () => void): void {
  const services = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const probeServer = async (): Promise<void> => {
      if (services.network.status.getState().isOnline && (await fetchAttributions(services))) {
        onReachable();
      }
    };
    const timer = setInterval(() => void probeServer(), RETRY_INTERVAL_MS);
    const unsubscribe = services.network.status.subscribe(() => void probeServer());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isEnabled, onReachable, services]);
}

/** Selects the server's style, or a blank one while that cannot be loaded. */
export function useMapStyle(theme: MapTheme, { isViewReady = true } = {}): MapStyleState {
  const { serverUrl } = useServices();
  const isOnline = useIsOnline();
  const [failedResource, setFailedResource] = useState<FailedResource>();
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string>();
  const styleUrl = failedResource === 'style' ? undefined : getMapStyleUrl(serverUrl, theme);
  const isLoading = isViewReady && styleUrl !== undefined && styleUrl !== loadedStyleUrl;

  const onStyleLoad = useCallback(() => setLoadedStyleUrl(styleUrl), [styleUrl]);
  const onLoadError = useCallback((resource: FailedResource) => {
    setFailedResource((previous) => (previous === 'style' ? previous : resource));
  }, []);
  const clearFailure = useCallback(() => setFailedResource(undefined), []);

  useServerProbe(failedResource !== undefined, clearFailure);
  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const timer = setTimeout(() => setFailedResource('style'), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return {
    mapStyle: styleUrl ?? createBlankStyle(theme),
    isDegraded: !isOnline || failedResource !== undefined,
    onStyleLoad,
    onLoadError,
  };
}
