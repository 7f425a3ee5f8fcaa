import {
  Camera,
  LogManager,
  Map as MapLibreMap,
  Marker,
  type CameraStop,
  type InitialViewState,
  type MapRef,
  type PressEvent,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { normalizeBounds, normalizePosition } from '../features/maps/geometry';
import {
  getCameraPadding,
  PRESS_RADIUS_PT,
  type MapCamera,
  type MapRegion,
  type MapViewProps,
} from '../services/mapView';
import { getPressableLayerIds, renderSources } from './nativeMapSources';

// MapLibre Native reports a failed tile only in its log, which all maps share. The text comes from
// its RenderOrchestrator::onTileError.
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
    return { bounds: [west, south, east, north], padding: getCameraPadding(camera), bearing: 0 };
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

export function NativeMapView(props: MapViewProps): ReactElement {
  const { sources = [], markers = [], isInteractive = true, onLoadError } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraStop = createCameraStop(props.camera);
  const lastViewRef = useRef<InitialViewState>(undefined);
  // Android discards all layers if the style changes before the first has loaded, as it does
  // offline. Each style therefore gets a new map, which starts where the previous one was.
  const styleKey = JSON.stringify(props.mapStyle);
  const [initial, setInitial] = useState<{ styleKey: string; view: InitialViewState }>({
    styleKey,
    view: cameraStop,
  });
  if (initial.styleKey !== styleKey) {
    setInitial({ styleKey, view: lastViewRef.current ?? cameraStop });
  }

  useEffect(() => {
    const reportTileError = (): void => onLoadError?.('tiles');
    tileErrorListeners.add(reportTileError);
    return () => void tileErrorListeners.delete(reportTileError);
  }, [onLoadError]);

  async function reportPress({ lngLat, point: [x, y] }: PressEvent): Promise<void> {
    const features = await mapRef.current?.queryRenderedFeatures(
      [
        [x - PRESS_RADIUS_PT, y - PRESS_RADIUS_PT],
        [x + PRESS_RADIUS_PT, y + PRESS_RADIUS_PT],
      ],
      { layers: getPressableLayerIds(sources) },
    );
    props.onPress?.({ position: normalizePosition(lngLat), features: features ?? [] });
  }

  function reportRegion(viewState: ViewState, isGesture: boolean): void {
    lastViewRef.current = { center: viewState.center, zoom: viewState.zoom };
    props.onRegionChange?.(createRegion(viewState, isGesture));
  }

  async function reportStyleLoad(): Promise<void> {
    props.onStyleLoad?.();
    const viewState = await mapRef.current?.getViewState();
    if (viewState) {
      reportRegion(viewState, false);
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapLibreMap
        key={styleKey}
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
          reportRegion(nativeEvent, nativeEvent.userInteraction)
        }
        onDidFinishLoadingStyle={() => void reportStyleLoad()}
        onDidFailLoadingMap={() => onLoadError?.('style')}
      >
        <Camera initialViewState={initial.view} {...cameraStop} />
        {renderSources(sources)}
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
