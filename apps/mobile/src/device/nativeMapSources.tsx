import { MAP_BACKGROUND_LAYER_ID } from '@flight-logger/contract';
import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { useMemo, type ReactElement } from 'react';

import { createFeatureCollection } from '../features/maps/geometry';
import type { MapSource } from '../services/mapView';

// A layer that is mounted later would be drawn on top. Each layer therefore names the layer below
// it, and the chain starts at this empty one.
const ANCHOR_SOURCE: MapSource = {
  id: 'anchor',
  data: createFeatureCollection([]),
  layers: [{ id: 'anchor', type: 'line' }],
};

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

function renderSourceChain(sources: MapSource[], firstAfterId?: string): ReactElement[] {
  return sources.map((source, index) => {
    const lowerLayers = sources.slice(0, index).flatMap(({ layers }) => layers);
    const afterId = lowerLayers.at(-1)?.id ?? firstAfterId;
    return <NativeSource key={source.id} source={source} afterId={afterId} />;
  });
}

function getUpperSources(sources: MapSource[]): MapSource[] {
  return [ANCHOR_SOURCE, ...sources.filter((source) => !source.isBelowTiles)];
}

export function renderSources(sources: MapSource[]): ReactElement[] {
  const lowerSources = sources.filter((source) => source.isBelowTiles);
  return [
    ...renderSourceChain(lowerSources, MAP_BACKGROUND_LAYER_ID),
    ...renderSourceChain(getUpperSources(sources)),
  ];
}

/** Never empty: a query with no layer ids would return the features of the style's own layers. */
export function getPressableLayerIds(sources: MapSource[]): string[] {
  return getUpperSources(sources).flatMap(({ layers }) => layers.map((layer) => layer.id));
}
