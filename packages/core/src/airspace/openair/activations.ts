import { z } from 'zod';

import { DAY_MS } from '../../time';
import type { AirspaceActivation } from '../airspace';
import type { Block, OpenAirRecord } from './blocks';

interface ParsedActivations {
  activations?: AirspaceActivation[];
  invalidRecord?: OpenAirRecord;
}

const NO_TIME = 'NONE';
const END_OF_DAY = /T24:00(:00)?Z$/;
const utcTimeSchema = z.union([z.iso.datetime({ precision: -1 }), z.iso.datetime()]);

/** Returns undefined for an open end, and NaN for an invalid time. */
function parseTimeMs(text: string): number | undefined {
  if (text === NO_TIME) {
    return undefined;
  }
  const isoTime = text.replace(END_OF_DAY, 'T00:00Z');
  const offsetMs = isoTime === text ? 0 : DAY_MS;
  return utcTimeSchema.safeParse(isoTime).success ? Date.parse(isoTime) + offsetMs : NaN;
}

function parsePeriod(text: string): AirspaceActivation | undefined {
  const times = text.split('/');
  if (times.length !== 2) {
    return undefined;
  }
  const [startMs, endMs] = times.map((time) => parseTimeMs(time.trim()));
  return (startMs ?? -Infinity) <= (endMs ?? Infinity) ? { startMs, endMs } : undefined;
}

/** One invalid AA record discards the whole schedule, which leaves the airspace always active. */
export function parseActivations(block: Block): ParsedActivations {
  const records = block.filter((record) => record.command === 'AA');
  if (records.length === 0) {
    return {};
  }
  const activations: AirspaceActivation[] = [];
  for (const record of records) {
    const text = record.value.toUpperCase();
    if (text === NO_TIME) {
      continue;
    }
    const period = parsePeriod(text);
    if (!period) {
      return { invalidRecord: record };
    }
    activations.push(period);
  }
  return { activations };
}
