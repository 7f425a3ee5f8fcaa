import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import type { MapSource } from '../../../services/mapView';

function addSource(map: MapLibreMap, { id, data, cluster, hasShortLines }: MapSource): void {
  map.addSource(id, {
    type: 'geojson',
    data,
    ...(hasShortLines && { tolerance: 0 }),
    ...(cluster && {
      cluster: true,
      clusterRadius: cluster.radiusPt,
      clusterMaxZoom: cluster.maxZoom,
    }),
  });
}

function addLayers(map: MapLibreMap, sources: MapSource[]): void {
  const [, lowestTileLayerId] = map.getLayersOrder();
  for (const source of sources) {
    const beforeId = source.isBelowTiles ? lowestTileLayerId : undefined;
    source.layers.forEach((layer) => map.addLayer({ ...layer, source: source.id }, beforeId));
  }
}

function serializeLayers(sources: MapSource[]): string {
  return JSON.stringify(sources.map(({ id, layers }) => [id, layers]));
}

/** Changes a map that shows previousSources so that it shows sources. */
export function updateSources(
  map: MapLibreMap,
  previousSources: MapSource[],
  sources: MapSource[],
): void {
  const hasLayerChanges = serializeLayers(previousSources) !== serializeLayers(sources);
  for (const previousSource of previousSources) {
    if (hasLayerChanges) {
      previousSource.layers.forEach((layer) => map.removeLayer(layer.id));
    }
    if (!sources.some(({ id }) => id === previousSource.id)) {
      map.removeSource(previousSource.id);
    }
  }
  for (const source of sources) {
    const previousSource = previousSources.find(({ id }) => id === source.id);
    if (!previousSource) {
      addSource(map, source);
    } else if (previousSource.data !== source.data) {
      map.getSource<GeoJSONSource>(source.id)?.setData(source.data);
    }
  }
  if (hasLayerChanges) {
    addLayers(map, sources);
  }
}
