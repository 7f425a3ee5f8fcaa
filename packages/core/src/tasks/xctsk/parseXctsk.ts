import { z } from 'zod';

import { PLANNER_LIMITS, TASK_LIMITS, taskSchema, type Task } from '../task';
import { convertFileToTask, fileDocumentSchema, type FileDocument } from './fileDocument';
import { convertQrToFile, qrDocumentSchema } from './qrDocument';
import { COMPRESSED_QR_PREFIX, decompressText, QR_PREFIX } from './qrText';
import { validateFields, XctskParseError } from './xctskParseError';

/** Limits both the characters of the input and the inflated bytes of a compressed QR code. */
export const MAX_XCTSK_LENGTH = 256 * 1024;

// A waypoint route abbreviates `version` to `V`.
const versionSchema = z.union([
  z.object({ version: z.number() }).transform(({ version }) => version),
  z.object({ V: z.number() }).transform(({ V }) => V),
]);

const turnpointCountSchema = z.union([
  z.object({ turnpoints: z.array(z.unknown()) }).transform(({ turnpoints }) => turnpoints.length),
  z.object({ t: z.array(z.unknown()) }).transform(({ t }) => t.length),
]);

function extractJsonText(text: string): string {
  if (text.startsWith(COMPRESSED_QR_PREFIX)) {
    return decompressText(text.slice(COMPRESSED_QR_PREFIX.length), MAX_XCTSK_LENGTH);
  }
  if (text.startsWith(QR_PREFIX)) {
    return text.slice(QR_PREFIX.length);
  }
  if (text.startsWith('{')) {
    return text;
  }
  throw new XctskParseError(
    'unknown_format',
    `Expected a JSON object or the prefix ${QR_PREFIX} or ${COMPRESSED_QR_PREFIX}`,
  );
}

function parseJson(jsonText: string): unknown {
  try {
    return JSON.parse(jsonText);
  } catch (error) {
    throw new XctskParseError('invalid_json', 'Malformed or truncated JSON', { cause: error });
  }
}

function readFileDocument(json: unknown): FileDocument {
  const version = versionSchema.safeParse(json).data;
  if (version === undefined) {
    throw new XctskParseError('unknown_format', 'Expected a numeric version field');
  }
  if (version !== 1 && version !== 2) {
    throw new XctskParseError('unsupported_version', `Expected version 1 or 2, found ${version}`);
  }
  validateTurnpointCount(turnpointCountSchema.safeParse(json).data ?? 0);
  return version === 1
    ? validateFields(fileDocumentSchema, json)
    : convertQrToFile(validateFields(qrDocumentSchema, json));
}

function validateTurnpointCount(count: number): void {
  const { minTurnpointCount } = PLANNER_LIMITS;
  const { maxTurnpointCount } = TASK_LIMITS;
  if (count < minTurnpointCount || count > maxTurnpointCount) {
    throw new XctskParseError(
      count < minTurnpointCount ? 'too_few_turnpoints' : 'too_many_turnpoints',
      `Expected ${minTurnpointCount} to ${maxTurnpointCount} turnpoints, found ${count}`,
    );
  }
}

/** Parses an .xctsk file or the text of an XCTSK: or XCTSKZ: QR code. Throws XctskParseError. */
export function parseXctsk(text: string): Task {
  if (text.length > MAX_XCTSK_LENGTH) {
    throw new XctskParseError(
      'too_large',
      `Expected at most ${MAX_XCTSK_LENGTH} characters, found ${text.length}`,
    );
  }
  // trim also removes a byte order mark.
  const file = readFileDocument(parseJson(extractJsonText(text.trim())));
  return validateFields(taskSchema, convertFileToTask(file));
}
