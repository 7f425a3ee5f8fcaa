import type { Layer } from '@deck.gl/core';
import { LineLayer, PathLayer, ScatterplotLayer, TextLayer } from '@deck.gl/layers';

import type { MapSource } from '../../../services/mapView';
import type { ReplayFlight, ReplayTrack } from '../../../services/terrainView';
import { splitByClimb } from '../../maps/climbColors';
import { sampleTrack } from '../playback';

type Rgb = [red: number, green: number, blue: number];
type Vertex = [lon: number, lat: number, altitudeM: number];

interface Path {
  color: Rgb;
  vertices: Vertex[];
}

interface Pilot {
  name: string;
  color: Rgb;
  vertex: Vertex;
}

const WHITE: Rgb = [255, 255, 255];
const IGNORE_DEPTH = { depthCompare: 'always', depthWriteEnabled: false } as const;

function parseHexColor(color: string): Rgb {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function createPath(track: ReplayTrack, fixIndices: number[], color: string): Path {
  return {
    color: parseHexColor(color),
    vertices: fixIndices.map((index) => [
      track.lons[index],
      track.lats[index],
      track.altitudesM[index],
    ]),
  };
}

export function createTrackLayers([
  { track: mainTrack },
  ...addedFlights
]: ReplayFlight[]): Layer[] {
  const mainPaths = splitByClimb(mainTrack.climbRatesMps).map(({ fixIndices, color }) =>
    createPath(mainTrack, fixIndices, color),
  );
  const addedPaths = addedFlights.map(({ track, color }) =>
    createPath(track, [...track.timesMs.keys()], color),
  );
  const mainLayer = new PathLayer<Path>({
    id: 'main-track',
    data: mainPaths,
    getPath: (path) => path.vertices,
    getColor: (path) => path.color,
    getWidth: 3,
    widthUnits: 'pixels',
    billboard: true,
    capRounded: true,
    jointRounded: true,
  });
  return [
    // A track close to a slope can lie inside the terrain model, so hidden parts show faintly.
    mainLayer.clone({ id: 'hidden-track', opacity: 0.05, parameters: IGNORE_DEPTH }),
    mainLayer.clone({ id: 'added-tracks', data: addedPaths, getWidth: 2 }),
    mainLayer,
  ];
}

/** A line that the map drapes over the terrain. */
export function createShadowSource({ lats, lons }: ReplayTrack): MapSource {
  const coordinates = lons.map((lon, index) => [lon, lats[index]]);
  return {
    id: 'shadow',
    data: {
      type: 'FeatureCollection',
      features: [
        { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } },
      ],
    },
    layers: [
      {
        id: 'shadow',
        type: 'line',
        paint: { 'line-opacity': 0.35, 'line-width': 2, 'line-blur': 1 },
      },
    ],
  };
}

function createNameLayer(pilots: Pilot[]): Layer {
  return new TextLayer<Pilot>({
    id: 'pilot-names',
    data: pilots,
    getPosition: (pilot) => pilot.vertex,
    getText: (pilot) => pilot.name,
    getColor: WHITE,
    getBackgroundColor: (pilot) => pilot.color,
    getPixelOffset: [0, -22],
    getSize: 13,
    background: true,
    backgroundPadding: [5, 2],
    backgroundBorderRadius: 4,
    characterSet: 'auto',
    fontFamily: 'system-ui, sans-serif',
    fontWeight: 600,
    parameters: IGNORE_DEPTH,
  });
}

export function createPilotLayers(flights: ReplayFlight[], timeMs: number): Layer[] {
  const pilots = flights.map(({ pilotName, color, track }): Pilot => {
    const { lon, lat, altitudeM } = sampleTrack(track, timeMs);
    return { name: pilotName, color: parseHexColor(color), vertex: [lon, lat, altitudeM] };
  });
  return [
    // The line ends at sea level; the terrain hides the part below the ground.
    new LineLayer<Pilot>({
      id: 'pilot-heights',
      data: pilots,
      getSourcePosition: (pilot) => pilot.vertex,
      getTargetPosition: ({ vertex: [lon, lat] }) => [lon, lat, 0],
      getColor: (pilot) => pilot.color,
      getWidth: 1.5,
    }),
    new ScatterplotLayer<Pilot>({
      id: 'pilots',
      data: pilots,
      getPosition: (pilot) => pilot.vertex,
      getFillColor: (pilot) => pilot.color,
      getLineColor: WHITE,
      getRadius: 8,
      getLineWidth: 2,
      radiusUnits: 'pixels',
      lineWidthUnits: 'pixels',
      stroked: true,
      billboard: true,
      parameters: IGNORE_DEPTH,
    }),
    ...(pilots.length > 1 ? [createNameLayer(pilots)] : []),
  ];
}
