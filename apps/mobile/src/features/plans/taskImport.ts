import { MAX_NAME_LENGTH } from '@flight-logger/contract';
import {
  MAX_XCTSK_LENGTH,
  parseXctsk,
  TASK_LIMITS,
  XctskParseError,
  type Task,
  type XctskParseErrorCode,
} from '@flight-logger/core';

import { UserFacingError } from '../../api/errorMessages';
import type { ExternalFile } from '../../services/externalFiles';

const DAMAGED_MESSAGE = 'This task is damaged or cut short. Scan or download it again.';

const MESSAGE_BY_CODE: Record<Exclude<XctskParseErrorCode, 'invalid_field'>, string> = {
  too_large: 'This is too large to be a task.',
  unknown_format: 'This is not an XCTrack task. Use an .xctsk file or a task QR code.',
  invalid_compression: DAMAGED_MESSAGE,
  invalid_json: DAMAGED_MESSAGE,
  unsupported_version: 'This task is in a newer format. Update the app to open it.',
  too_few_turnpoints: 'This task has fewer than two turnpoints.',
  too_many_turnpoints: `This task has more than ${TASK_LIMITS.maxTurnpointCount} turnpoints.`,
};

// Each pattern covers a field's paths in a file, in a QR code (single letters) and in a Task.
const TURNPOINT_PATH = /^(?:turnpoints|t)\.(\d+)/;
const TURNPOINT_FIELDS = [
  { pattern: /\.radiusM?$/, label: 'radius' },
  { pattern: /\.(waypoint|lat|lon|z)$/, label: 'position' },
  { pattern: /\.(altSmoothed|altitudeM)$/, label: 'altitude' },
  { pattern: /\.(name|n)$/, label: 'name' },
  { pattern: /\.(description|d)$/, label: 'description' },
  { pattern: /\.(type|t)$/, label: 'type' },
];
const TASK_FIELDS = [
  { pattern: /^turnpoints$/, label: 'order of takeoff, start and end of speed section' },
  { pattern: /^(takeoff|to$|tc$|race\.takeoff)/, label: 'takeoff window' },
  { pattern: /^(sss|s|race\.gateTimes)\b/, label: 'start gate' },
  { pattern: /^(goal\.deadline|g\.d|race\.deadlineTime)$/, label: 'deadline' },
  { pattern: /^(goal|g|race\.finishHeightM)\b/, label: 'goal' },
];

export interface ImportedTask {
  task: Task;
  name?: string;
}

function describeField(fieldPath: string): string {
  const turnpointMatch = TURNPOINT_PATH.exec(fieldPath);
  const fields = turnpointMatch ? TURNPOINT_FIELDS : TASK_FIELDS;
  const label = fields.find(({ pattern }) => pattern.test(fieldPath))?.label;
  return turnpointMatch
    ? `${label ?? 'entry'} of turnpoint ${Number(turnpointMatch[1]) + 1}`
    : (label ?? `setting "${fieldPath}"`);
}

function getParseErrorMessage({ code, fieldPath = '' }: XctskParseError): string {
  return code === 'invalid_field'
    ? `The ${describeField(fieldPath)} is missing or wrong in this task. Ask for a new copy.`
    : MESSAGE_BY_CODE[code];
}

/** Parses the text of a file or a QR code. Throws UserFacingError if it is not a valid task. */
export function parseTaskText(text: string): Task {
  try {
    return parseXctsk(text);
  } catch (error) {
    if (error instanceof XctskParseError) {
      throw new UserFacingError(getParseErrorMessage(error), { cause: error });
    }
    throw error;
  }
}

/** Reads an .xctsk file and names the task after it. */
export async function readTaskFile(file: ExternalFile): Promise<ImportedTask> {
  if (file.sizeBytes > MAX_XCTSK_LENGTH) {
    throw new UserFacingError(MESSAGE_BY_CODE.too_large);
  }
  return {
    task: parseTaskText(new TextDecoder().decode(await file.readBytes())),
    name: file.name.replace(/\.xctsk$/i, '').slice(0, MAX_NAME_LENGTH),
  };
}
