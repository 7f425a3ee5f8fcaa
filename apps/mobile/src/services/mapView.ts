import type { GeoBounds, LatLon } from '@flight-logger/core';
import type {
  BackgroundLayerSpecification,
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { Feature, FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

export type MapBounds = GeoBounds;

interface BoundsCamera {
  bounds: MapBounds;
  /** Keeps the bounds clear of controls along the right edge. */
  rightPaddingPt?: number;
}

/** An omitted zoom or bearingDeg keeps its current value. */
interface CenterCamera {
  center: LatLon;
  zoom?: number;
  bearingDeg?: number;
  /** The duration of a movement at constant speed. The default is an immediate change. */
  animationMs?: number;
}

export type MapCamera = BoundsCamera | CenterCamera;

/** A style-spec layer. Its id must be unique in the map. */
type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** GeoJSON with the layers that draw it, lowest first. */
export interface MapSource {
  id: string;
  /** Sent to the renderer only when the object's identity changes, so memoize it. */
  data: FeatureCollection;
  layers: MapLayer[];
  /** Merges nearby points into features with a point_count property. Read once per id. */
  cluster?: { radiusPt: number; maxZoom: number };
  /** Turns off simplification, which drops lines shorter than a pixel and so leaves gaps. */
  hasShortLines?: boolean;
  /** Draws the layers under the style's tiles, so that they show only where tiles are missing. */
  isBelowTiles?: boolean;
}

/** A view centred on a position. Unlike a symbol layer, it shows text without the server's glyphs. */
export interface MapMarker {
  id: string;
  position: LatLon;
  element: ReactElement;
  onPress?: () => void;
}

export interface MapPress {
  position: LatLon;
  /** The features of the sources within PRESS_RADIUS_PT. Identify them by their properties. */
  features: Feature[];
}

export interface MapRegion {
  bounds: MapBounds;
  center: LatLon;
  zoom: number;
  isGesture: boolean;
}

export interface BlankMapStyle {
  version: 8;
  sources: Record<string, never>;
  layers: BackgroundLayerSpecification[];
}

/** What a map draws, and how it reports loading it. */
export interface MapContent {
  /** A style's URL, or a style that needs no network. */
  mapStyle: string | BlankMapStyle;
  /** Lowest first. */
  sources?: MapSource[];
  onStyleLoad?: () => void;
  /** The view requests failed tiles again by itself, but not a failed style. */
  onLoadError?: (resource: 'style' | 'tiles') => void;
}

/** A map that fills its parent. Features use it through BaseMap. */
export interface MapViewProps extends MapContent {
  accessibilityLabel: string;
  /** Applied only when its value changes. While undefined, the map stays where the pilot put it. */
  camera?: MapCamera;
  markers?: MapMarker[];
  /** When false, touches go to the parent view. The default is true. */
  isInteractive?: boolean;
  onPress?: (press: MapPress) => void;
  /** Called when the pilot starts to move the map: the moment to stop a camera that follows. */
  onGestureStart?: () => void;
  /** Called for the first view and after each movement. */
  onRegionChange?: (region: MapRegion) => void;
}

const CAMERA_PADDING_PT = 36;
export const PRESS_RADIUS_PT = 16;

export function getCameraPadding(
  camera: BoundsCamera,
): Record<'top' | 'right' | 'bottom' | 'left', number> {
  const right = camera.rightPaddingPt ?? CAMERA_PADDING_PT;
  return { top: CAMERA_PADDING_PT, right, bottom: CAMERA_PADDING_PT, left: CAMERA_PADDING_PT };
}
