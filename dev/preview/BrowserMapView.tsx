import type { Map as MapLibreMap } from 'maplibre-gl';
import { useCallback, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { unwrapLon } from '../../apps/mobile/src/features/maps/geometry';
import type { MapMarker, MapViewProps } from '../../apps/mobile/src/services/mapView';
import { BrowserMap } from './browserMap';

function BrowserMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactElement {
  const { position, element, onPress } = marker;
  const subscribe = useCallback(
    (listener: () => void) => map.on('move', listener).unsubscribe,
    [map],
  );
  const transform = useSyncExternalStore(subscribe, () => {
    const { x, y } = map.project([unwrapLon(position.lon, map.getCenter().lng), position.lat]);
    return `translate(${x}px, ${y}px) translate(-50%, -50%)`;
  });
  const pointerEvents = onPress ? 'auto' : 'none';
  return (
    <div
      onClick={onPress}
      style={{ position: 'absolute', left: 0, top: 0, transform, pointerEvents }}
    >
      {element}
    </div>
  );
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { accessibilityLabel, markers = [], isInteractive = true } = props;
  const [browserMap, setBrowserMap] = useState<BrowserMap>();
  const attachMap = useCallback((container: HTMLDivElement) => {
    const createdMap = new BrowserMap(container);
    setBrowserMap(createdMap);
    return () => createdMap.destroy();
  }, []);

  useEffect(() => browserMap?.setProps(props));

  const pointerEvents = isInteractive ? 'auto' : 'none';
  return (
    <div
      role="group"
      aria-label={accessibilityLabel}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents }}
    >
      <div ref={attachMap} style={{ width: '100%', height: '100%' }} />
      {browserMap &&
        markers.map((marker) => (
          <BrowserMarker key={marker.id} map={browserMap.map} marker={marker} />
        ))}
    </div>
  );
}
