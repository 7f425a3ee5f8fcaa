import type { LatLon } from '@flight-logger/core';
import { useState } from 'react';

import type { MapCamera } from '../../services/mapView';

const WORLD_CAMERA = { center: { lat: 30, lon: 10 }, zoom: 1 };

interface SiteCamera {
  mapProps: {
    camera: MapCamera | undefined;
    onCameraChange(camera: MapCamera | undefined): void;
    onGestureStart(): void;
  };
  resetCamera(): void;
}

/** The camera of a SiteMap. It follows center, which may load late, until the map is moved. */
export function useSiteCamera(center: LatLon | undefined, zoom: number): SiteCamera {
  const [override, setOverride] = useState<{ camera: MapCamera | undefined }>();
  const initialCamera = center ? { center, zoom } : WORLD_CAMERA;
  return {
    mapProps: {
      camera: override ? override.camera : initialCamera,
      onCameraChange: (camera) => setOverride({ camera }),
      onGestureStart: () => setOverride({ camera: undefined }),
    },
    resetCamera: () => setOverride(undefined),
  };
}
