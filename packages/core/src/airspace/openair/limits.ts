import { ALTITUDE_UNITS } from '../../units';
import type { Airspace, AirspaceLimit } from '../airspace';
import { FEET_PER_FLIGHT_LEVEL } from '../formatLimit';
import { describeMismatch, getRequiredRecord, type Block, type OpenAirRecord } from './blocks';
import { BlockError } from './errors';

const UNLIMITED = /^UNL(IM|IMITED|TD)?$/;
const SURFACE = /^(GND|SFC)$/;
const FLIGHT_LEVEL = /^FL ?(\d{1,3})$/;
// At most 2 decimals: "1.500 m" may mean 1,500 m.
const HEIGHT = /^(-?\d{1,6}(?:\.\d{1,2})?) ?(FT|F|M)? ?(AMSL|MSL|ALT|AGL|AGND|ASFC|GND|SFC|STD)?$/;
const REFERENCES: Record<string, 'seaLevel' | 'ground' | 'standard'> = {
  AMSL: 'seaLevel',
  MSL: 'seaLevel',
  ALT: 'seaLevel',
  AGL: 'ground',
  AGND: 'ground',
  ASFC: 'ground',
  GND: 'ground',
  SFC: 'ground',
  STD: 'standard',
};

function parseLimit(record: OpenAirRecord): AirspaceLimit {
  const text = record.value.toUpperCase();
  if (UNLIMITED.test(text)) {
    return { reference: 'unlimited' };
  }
  if (SURFACE.test(text)) {
    return { reference: 'ground', value: 0, unit: 'ft' };
  }
  const flightLevel = FLIGHT_LEVEL.exec(text)?.[1];
  if (flightLevel) {
    return {
      reference: 'standard',
      value: Number(flightLevel) * FEET_PER_FLIGHT_LEVEL,
      unit: 'ft',
    };
  }
  const match = HEIGHT.exec(text);
  if (!match) {
    const message = describeMismatch(record, 'a limit such as GND, FL95, 2500ft AMSL or 300m AGL');
    throw new BlockError('invalid_limit', record.lineNumber, message);
  }
  const [, value, unit, reference = 'AMSL'] = match;
  return {
    reference: REFERENCES[reference],
    value: Number(value),
    unit: unit === 'M' ? 'm' : 'ft',
  };
}

function isInverted(floor: AirspaceLimit, ceiling: AirspaceLimit): boolean {
  if (floor.reference === 'unlimited') {
    return true;
  }
  return (
    ceiling.reference === floor.reference &&
    floor.value * ALTITUDE_UNITS[floor.unit].size >
      ceiling.value * ALTITUDE_UNITS[ceiling.unit].size
  );
}

export function parseLimits(block: Block): Pick<Airspace, 'floor' | 'ceiling'> {
  const floorRecord = getRequiredRecord(block, 'AL');
  const ceilingRecord = getRequiredRecord(block, 'AH');
  const floor = parseLimit(floorRecord);
  const ceiling = parseLimit(ceilingRecord);
  if (isInverted(floor, ceiling)) {
    const message = describeMismatch(floorRecord, `a floor below ${ceilingRecord.value}`);
    throw new BlockError('invalid_limit', floorRecord.lineNumber, message);
  }
  return { floor, ceiling };
}
