import { assertSizeLimit, BlockError } from './errors';

export interface OpenAirRecord {
  lineNumber: number;
  command: string;
  value: string;
}

/** The records of one airspace, in file order; never empty. */
export type Block = OpenAirRecord[];

export const BOUNDARY_COMMANDS = ['DP', 'DB', 'DA', 'DC'];
const MAX_LINE_COUNT = 1_000_000;
const MAX_BLOCK_COUNT = 50_000;
// Includes control characters, since PostgreSQL cannot store NUL in text or JSON.
const NON_PRINTING_CHARACTER = /[^ -~\u00a1-\ufefe\uff00-\uffff\r\n]/g;
const COMMENT = /\*[^\r\n]*/g;

function normalizeText(text: string): string {
  return text.replace(COMMENT, '').replace(NON_PRINTING_CHARACTER, ' ').replace(/ {2,}/g, ' ');
}

function parseRecord(line: string, lineNumber: number): OpenAirRecord | undefined {
  const content = line.trim();
  if (content === '') {
    return undefined;
  }
  const spaceIndex = content.indexOf(' ');
  const command = spaceIndex === -1 ? content : content.slice(0, spaceIndex);
  return { lineNumber, command: command.toUpperCase(), value: content.slice(command.length + 1) };
}

/** A block starts at AC, or at AN in files that write the name first. */
function startsBlock(command: string, blockCommands: Set<string>): boolean {
  return (
    (command === 'AC' || command === 'AN') &&
    [command, ...BOUNDARY_COMMANDS].some((earlierCommand) => blockCommands.has(earlierCommand))
  );
}

export function splitBlocks(text: string): Block[] {
  const blocks: Block[] = [];
  const blockCommands = new Set<string>();
  const lines = normalizeText(text).split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  assertSizeLimit(lines.length, MAX_LINE_COUNT, 'lines');
  lines.forEach((line, lineIndex) => {
    const record = parseRecord(line, lineIndex + 1);
    if (!record) {
      return;
    }
    if (blocks.length === 0 || startsBlock(record.command, blockCommands)) {
      blocks.push([]);
      blockCommands.clear();
      assertSizeLimit(blocks.length, MAX_BLOCK_COUNT, 'airspaces');
    }
    blocks[blocks.length - 1].push(record);
    blockCommands.add(record.command);
  });
  return blocks;
}

export function findValue(block: Block, command: string): string | undefined {
  return block.find((record) => record.command === command)?.value || undefined;
}

export function getRequiredRecord(block: Block, command: string): OpenAirRecord {
  const records = block.filter((record) => record.command === command);
  if (records.length === 1) {
    return records[0];
  }
  const message = `Expected 1 ${command} record, found ${records.length}`;
  throw records.length === 0
    ? new BlockError('missing_record', block[0].lineNumber, message)
    : new BlockError('duplicate_record', records[1].lineNumber, message);
}

export function describeMismatch(record: OpenAirRecord, expectedSyntax: string): string {
  const content = `${record.command} ${record.value}`.trim();
  return `Expected ${expectedSyntax}, found "${content}"`;
}
