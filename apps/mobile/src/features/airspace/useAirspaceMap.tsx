import type { Airspace } from '@flight-logger/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useRuntime } from '../../RuntimeContext';
import type { MapBounds, MapPress, MapRegion, MapSource } from '../../services/mapView';
import { useTheme } from '../../ui/theme';
import { AirspaceSheet } from './AirspaceSheet';
import { useAirspaceLayer } from './useAirspaceLayer';
import { snapToCells, useAirspaceRegion, type LoadedRegion } from './useAirspaceRegion';

interface AirspaceMap {
  source: MapSource;
  /** The data in view, for an AirspaceBar. */
  view: LoadedRegion;
  onRegionChange(region: MapRegion): void;
  onPress(press: MapPress): void;
  detailsSheet: ReactNode;
}

/** Airspace for a map that is used on the ground. It loads whatever the pilot pans to. */
export function useAirspaceMap(initialBounds: MapBounds): AirspaceMap {
  const { mapCategories } = useStore(useRuntime().airspace.preferences);
  const [viewBounds, setViewBounds] = useState<MapBounds>();
  const [pressedAirspaces, setPressedAirspaces] = useState<Airspace[]>([]);
  const view = useAirspaceRegion(viewBounds ?? initialBounds);
  const layer = useAirspaceLayer(view.region, mapCategories, useTheme().colors);
  return {
    source: layer.source,
    view,
    onRegionChange({ bounds }) {
      const snappedBounds = snapToCells(bounds);
      setViewBounds((previous) => (shallow(previous, snappedBounds) ? previous : snappedBounds));
    },
    onPress: (press) => setPressedAirspaces(layer.findPressedAirspaces(press)),
    detailsSheet: pressedAirspaces.length > 0 && (
      <AirspaceSheet
        {...view}
        title="Airspace at this point"
        items={pressedAirspaces.map((airspace) => ({ airspace, notes: [] }))}
        onClose={() => setPressedAirspaces([])}
      />
    ),
  };
}
