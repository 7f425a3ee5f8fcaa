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

const MESSAGE_BY_CODE: Record<XctskParseErrorCode, string> = {
  too_large: 'This is too large to be a task.',
  unknown_format: 'This is not an XCTrack task. Use an .xctsk file or a task QR code.',
  invalid_compression: DAMAGED_MESSAGE,
  invalid_json: DAMAGED_MESSAGE,
  unsupported_version: 'This task is in a newer format. Update the app to open it.',
  too_few_turnpoints: 'This task has fewer than two turnpoints.',
  too_many_turnpoints: `This task has more than ${TASK_LIMITS.maxTurnpointCount} turnpoints.`,
  invalid_field: 'This task has a missing or impossible turnpoint or time. Ask for a new copy.',
};

export interface ImportedTask {
  task: Task;
  name?: string;
}

/** Parses the text of a file or a QR code. Throws UserFacingError if it is not a valid task. */
export function parseTaskText(text: string): Task {
  try {
    return parseXctsk(text);
  } catch (error) {
    if (error instanceof XctskParseError) {
      throw new UserFacingError(MESSAGE_BY_CODE[error.code], { cause: error });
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
