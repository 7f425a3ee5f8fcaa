import { MAP_BACKGROUND_LAYER_ID } from '@flight-logger/contract';
import {
  Camera,
  GeoJSONSource,
  Layer,
  LogManager,
  Map as MapLibreMap,
  Marker,
  type CameraStop,
  type MapRef,
  type PressEvent,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  createFeatureCollection,
  normalizeBounds,
  normalizePosition,
} from '../features/maps/geometry';
import {
  CAMERA_PADDING_PT,
  PRESS_RADIUS_PT,
  type MapCamera,
  type MapRegion,
  type MapSource,
  type MapViewProps,
} from '../services/mapView';

// Android adds sources in hash order after a style change. Each layer therefore names the layer
// below it, and the chain starts at this empty one.
const ANCHOR_SOURCE: MapSource = {
  id: 'anchor',
  data: createFeatureCollection([]),
  layers: [{ id: 'anchor', type: 'line' }],
};

// MapLibre Native reports a failed tile only in its log, which all maps share.
const tileErrorListeners = new Set<() => void>();
LogManager.onLog(({ message }) => {
  const isTileError = message.includes('Failed to load tile');
  if (isTileError) {
    tileErrorListeners.forEach((listener) => listener());
  }
  return isTileError;
});

function createCameraStop(camera: MapCamera | undefined): CameraStop {
  if (!camera) {
    return {};
  }
  if ('bounds' in camera) {
    const { west, south, east, north } = camera.bounds;
    const inset = CAMERA_PADDING_PT;
    const padding = { top: inset, right: inset, bottom: inset, left: inset };
    return { bounds: [west, south, east, north], padding, bearing: 0 };
  }
  // Android reads every key that is present as a number, so unset ones are left out.
  return {
    center: [camera.center.lon, camera.center.lat],
    ...(camera.zoom !== undefined && { zoom: camera.zoom }),
    ...(camera.bearingDeg !== undefined && { bearing: camera.bearingDeg }),
    ...(camera.animationMs !== undefined && { duration: camera.animationMs, easing: 'linear' }),
  };
}

function createRegion({ bounds, center, zoom }: ViewState, isGesture: boolean): MapRegion {
  const [west, south, east, north] = bounds;
  return {
    bounds: normalizeBounds({ west, south, east, north }),
    center: normalizePosition(center),
    zoom,
    isGesture,
  };
}

function NativeSource({ source, afterId }: { source: MapSource; afterId?: string }): ReactElement {
  // GeoJSONSource would serialize an object on every render.
  const json = useMemo(() => JSON.stringify(source.data), [source.data]);
  return (
    <GeoJSONSource
      id={source.id}
      data={json}
      tolerance={source.hasShortLines ? 0 : undefined}
      cluster={source.cluster !== undefined}
      clusterRadius={source.cluster?.radiusPt}
      clusterMaxZoom={source.cluster?.maxZoom}
    >
      {source.layers.map((layer, index) => (
        <Layer key={layer.id} {...layer} afterId={source.layers[index - 1]?.id ?? afterId} />
      ))}
    </GeoJSONSource>
  );
}

function renderSources(sources: MapSource[], firstAfterId?: string): ReactElement[] {
  return sources.map((source, index) => {
    const lowerLayers = sources.slice(0, index).flatMap(({ layers }) => layers);
    const afterId = lowerLayers.at(-1)?.id ?? firstAfterId;
    return <NativeSource key={source.id} source={source} afterId={afterId} />;
  });
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { sources = [], markers = [], isInteractive = true, onLoadError } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraStop = createCameraStop(props.camera);
  const [initialCameraStop] = useState(cameraStop);
  const lowerSources = sources.filter((source) => source.isBelowTiles);
  const upperSources = sources.filter((source) => !source.isBelowTiles);

  useEffect(() => {
    const listener = (): void => onLoadError?.('tiles');
    tileErrorListeners.add(listener);
    return () => void tileErrorListeners.delete(listener);
  }, [onLoadError]);

  async function reportPress({ lngLat, point: [x, y] }: PressEvent): Promise<void> {
    // The anchor keeps the list from being empty, which would query the style's own layers.
    const layers = [ANCHOR_SOURCE, ...upperSources].flatMap((source) => source.layers);
    const features = await mapRef.current?.queryRenderedFeatures(
      [
        [x - PRESS_RADIUS_PT, y - PRESS_RADIUS_PT],
        [x + PRESS_RADIUS_PT, y + PRESS_RADIUS_PT],
      ],
      { layers: layers.map((layer) => layer.id) },
    );
    props.onPress?.({ position: normalizePosition(lngLat), features: features ?? [] });
  }

  async function reportStyleLoad(): Promise<void> {
    props.onStyleLoad?.();
    const viewState = await mapRef.current?.getViewState();
    if (viewState) {
      props.onRegionChange?.(createRegion(viewState, false));
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapLibreMap
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        mapStyle={props.mapStyle}
        // A surface view ignores rounded corners and screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchPitch={false}
        touchRotate={false}
        onPress={({ nativeEvent }) => void reportPress(nativeEvent)}
        onRegionWillChange={({ nativeEvent }) => {
          if (nativeEvent.userInteraction) {
            props.onGestureStart?.();
          }
        }}
        onRegionDidChange={({ nativeEvent }) =>
          props.onRegionChange?.(createRegion(nativeEvent, nativeEvent.userInteraction))
        }
        onDidFinishLoadingStyle={() => void reportStyleLoad()}
        onDidFailLoadingMap={() => onLoadError?.('style')}
      >
        <Camera initialViewState={initialCameraStop} {...cameraStop} />
        {renderSources(lowerSources, MAP_BACKGROUND_LAYER_ID)}
        {renderSources([ANCHOR_SOURCE, ...upperSources])}
        {markers.map(({ id, position, element, onPress }) => (
          <Marker
            key={id}
            id={id}
            lngLat={[position.lon, position.lat]}
            onPress={(event) => {
              event.stopPropagation();
              onPress?.();
            }}
          >
            {element}
          </Marker>
        ))}
      </MapLibreMap>
    </View>
  );
}
