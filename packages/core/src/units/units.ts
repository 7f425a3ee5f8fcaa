export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_NAUTICAL_MILE = 1852;
export const KMH_PER_MPS = 3.6;
const METRES_PER_MILE = 1609.344;

export interface UnitDefinition {
  symbol: string;
  /** The size of one unit in the stored unit: metres, km/h or m/s. */
  size: number;
}

export const DISTANCE_UNITS = {
  km: { symbol: 'km', size: 1000 },
  mi: { symbol: 'mi', size: METRES_PER_MILE },
  nm: { symbol: 'NM', size: METRES_PER_NAUTICAL_MILE },
} satisfies Record<string, UnitDefinition>;

export const ALTITUDE_UNITS = {
  m: { symbol: 'm', size: 1 },
  ft: { symbol: 'ft', size: METRES_PER_FOOT },
} satisfies Record<string, UnitDefinition>;

export const SPEED_UNITS = {
  kmh: { symbol: 'km/h', size: 1 },
  mph: { symbol: 'mph', size: METRES_PER_MILE / 1000 },
  kt: { symbol: 'kt', size: METRES_PER_NAUTICAL_MILE / 1000 },
} satisfies Record<string, UnitDefinition>;

export const VARIO_UNITS = {
  mps: { symbol: 'm/s', size: 1 },
  fpm: { symbol: 'ft/min', size: METRES_PER_FOOT / 60 },
  kt: { symbol: 'kt', size: METRES_PER_NAUTICAL_MILE / 3600 },
} satisfies Record<string, UnitDefinition>;

export interface Units {
  distance: keyof typeof DISTANCE_UNITS;
  altitude: keyof typeof ALTITUDE_UNITS;
  speed: keyof typeof SPEED_UNITS;
  vario: keyof typeof VARIO_UNITS;
}

export const METRIC_UNITS: Units = { distance: 'km', altitude: 'm', speed: 'kmh', vario: 'mps' };
