import type { Airspace } from '../airspace';
import { parseActivations } from './activations';
import {
  BOUNDARY_COMMANDS,
  describeMismatch,
  findValue,
  getRequiredRecord,
  splitBlocks,
  type Block,
} from './blocks';
import { BoundaryParser } from './boundaryParser';
import { assertSizeLimit, BlockError, OpenAirParseError, type OpenAirWarning } from './errors';
import { parseLimits } from './limits';

export interface OpenAirFile {
  airspaces: Airspace[];
  warnings: OpenAirWarning[];
}

interface ParsedBlock {
  definition?: Omit<Airspace, 'id'>;
  errors: Pick<OpenAirWarning, 'code' | 'lineNumber' | 'message'>[];
}

export const MAX_OPENAIR_CHARACTER_COUNT = 10_000_000;

const KNOWN_COMMANDS = new Set([
  ...['AC', 'AN', 'AY', 'AL', 'AH', 'AF', 'AG', 'AX', 'AA', 'V'],
  ...BOUNDARY_COMMANDS,
  // Identifier, label position, pen and brush: valid, but unused.
  ...['AI', 'AT', 'SP', 'SB'],
]);
const FNV_PRIME = 0x01000193;
const MURMUR_MULTIPLIER = 0x5bd1e995;

/** Joins two 32-bit multiplicative hashes, since one would collide among 50,000 airspaces. */
function hashText(text: string): string {
  let firstHash = text.length;
  let secondHash = text.length;
  for (let index = 0; index < text.length; index++) {
    const characterCode = text.charCodeAt(index);
    firstHash = Math.imul(firstHash ^ characterCode, FNV_PRIME);
    secondHash = Math.imul(secondHash ^ characterCode, MURMUR_MULTIPLIER);
  }
  return [firstHash, secondHash].map((hash) => (hash >>> 0).toString(16).padStart(8, '0')).join('');
}

function getName(block: Block): string {
  return findValue(block, 'AN')?.normalize() ?? 'Unnamed airspace';
}

function parseBlock(block: Block, boundaryParser: BoundaryParser): ParsedBlock {
  const errors: ParsedBlock['errors'] = [];
  const unknownRecord = block.find((record) => !KNOWN_COMMANDS.has(record.command));
  if (unknownRecord) {
    const message = describeMismatch(unknownRecord, 'an OpenAir record');
    errors.push({ code: 'unknown_record', lineNumber: unknownRecord.lineNumber, message });
  }
  const { activations, invalidRecord } = parseActivations(block);
  if (invalidRecord) {
    const message = describeMismatch(invalidRecord, 'start/end as ISO 8601 times in UTC');
    errors.push({ code: 'invalid_activation', lineNumber: invalidRecord.lineNumber, message });
  }
  try {
    const definition = {
      name: getName(block),
      airspaceClass: getRequiredRecord(block, 'AC').value.toUpperCase(),
      type: findValue(block, 'AY')?.toUpperCase(),
      ...parseLimits(block),
      frequency: findValue(block, 'AF'),
      stationName: findValue(block, 'AG'),
      transponderCode: findValue(block, 'AX'),
      activations,
      ...boundaryParser.parseBoundary(block),
    };
    return { definition, errors };
  } catch (error) {
    if (error instanceof BlockError) {
      return { errors: [...errors, error] };
    }
    throw error;
  }
}

/**
 * Every block yields an airspace, or a warning with isSkipped set. Throws OpenAirParseError when
 * text has no AC record or exceeds a size limit.
 */
export function parseOpenAir(text: string): OpenAirFile {
  assertSizeLimit(text.length, MAX_OPENAIR_CHARACTER_COUNT, 'characters');
  const blocks = splitBlocks(text);
  if (!blocks.some((block) => findValue(block, 'AC'))) {
    throw new OpenAirParseError('not_openair', 'Expected at least 1 AC record, found 0');
  }

  const file: OpenAirFile = { airspaces: [], warnings: [] };
  const boundaryParser = new BoundaryParser();
  const countsByHash = new Map<string, number>();
  for (const block of blocks) {
    const { definition, errors } = parseBlock(block, boundaryParser);
    for (const { code, lineNumber, message } of errors) {
      const airspaceName = getName(block);
      file.warnings.push({ code, lineNumber, airspaceName, isSkipped: !definition, message });
    }
    if (definition) {
      const hash = hashText(JSON.stringify(definition));
      const count = (countsByHash.get(hash) ?? 0) + 1;
      countsByHash.set(hash, count);
      file.airspaces.push({ id: count === 1 ? hash : `${hash}-${count}`, ...definition });
    }
  }
  return file;
}
