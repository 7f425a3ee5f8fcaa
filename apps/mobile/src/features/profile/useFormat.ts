import {
  createQuantity,
  formatAltitude,
  formatDistance,
  formatSpeed,
  formatVario,
  type FormattedQuantity,
  type Units,
} from '@flight-logger/core';
import type { Settings } from '@flight-logger/contract';
import { useMemo } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';

type Formatter = (value: number | null | undefined) => FormattedQuantity;

/** Each formatter takes the stored unit (m, km/h or m/s), and shows a dash for no value. */
export interface Format {
  units: Units;
  distance: Formatter;
  altitude: Formatter;
  speed: Formatter;
  vario: Formatter;
}

export const UNAVAILABLE_QUANTITY = createQuantity('–', '');

export function getUnits(settings: Settings): Units {
  return {
    distance: settings.distanceUnit,
    altitude: settings.altitudeUnit,
    speed: settings.speedUnit,
    vario: settings.varioUnit,
  };
}

function createFormat(units: Units): Format {
  function bindUnits(formatQuantity: typeof formatDistance): Formatter {
    return (value) =>
      typeof value === 'number' ? formatQuantity(value, units) : UNAVAILABLE_QUANTITY;
  }
  return {
    units,
    distance: bindUnits(formatDistance),
    altitude: bindUnits(formatAltitude),
    speed: bindUnits(formatSpeed),
    vario: bindUnits(formatVario),
  };
}

/** Returns the formatters for the pilot's units. */
export function useFormat(): Format {
  const settings = useSingleton(useAccount().data.settings);
  return useMemo(() => createFormat(getUnits(settings)), [settings]);
}
