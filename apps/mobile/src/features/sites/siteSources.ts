import type { SiteMap } from '@flight-logger/contract';
import { sortByDistance } from '@flight-logger/core';

import type { MapPress, MapSource } from '../../services/mapView';
import type { Colors } from '../../ui/theme';
import { createFeatureCollection, createPointFeature } from '../maps/geometry';

export function createSiteSources(sites: SiteMap['sites'], colors: Colors): MapSource[] {
  const data = createFeatureCollection(
    sites.map((site) => createPointFeature(site, { siteId: site.id, name: site.name })),
  );
  // A source is drawn only once its glyphs have loaded, so the names have one of their own.
  return [
    {
      id: 'sites',
      data,
      layers: [
        {
          id: 'site-dots',
          type: 'circle',
          paint: {
            'circle-radius': 7,
            'circle-color': colors.accent,
            'circle-stroke-width': 2,
            'circle-stroke-color': colors.onFill,
          },
        },
      ],
    },
    {
      id: 'site-names',
      data,
      layers: [
        {
          id: 'site-names',
          type: 'symbol',
          minzoom: 7,
          layout: {
            'text-field': ['get', 'name'],
            'text-font': ['Noto Sans Medium'],
            'text-size': 12,
            'text-anchor': 'top',
            'text-offset': [0, 0.9],
          },
          paint: {
            'text-color': colors.accent,
            'text-halo-color': colors.surface,
            'text-halo-width': 1.5,
          },
        },
      ],
    },
  ];
}

/** Returns the id of the site nearest to a press, if any is under the finger. */
export function findPressedSiteId({ position, features }: MapPress): string | undefined {
  const sites = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point' || typeof properties?.siteId !== 'string') {
      return [];
    }
    const [lon, lat] = geometry.coordinates;
    return [{ id: properties.siteId, lat, lon }];
  });
  return sortByDistance(sites, position)[0]?.id;
}
