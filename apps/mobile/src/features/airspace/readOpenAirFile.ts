import {
  MAX_OPENAIR_CHARACTER_COUNT,
  OpenAirParseError,
  parseOpenAir,
  type OpenAirFile,
} from '@flight-logger/core';

import { UserFacingError } from '../../api/errorMessages';
import type { ExternalFile } from '../../services/externalFiles';

const MESSAGE_BY_CODE: Record<OpenAirParseError['code'], string> = {
  not_openair:
    'This is not an OpenAir file. Choose an unzipped text file in that format, saved as UTF-8.',
  too_large: 'This file is too large. Choose one for a smaller region, of at most 10 MB.',
};

/** Blocks the JavaScript thread for up to a second for one country. */
export async function readOpenAirFile(file: ExternalFile): Promise<OpenAirFile> {
  if (file.sizeBytes > MAX_OPENAIR_CHARACTER_COUNT) {
    throw new UserFacingError(MESSAGE_BY_CODE.too_large);
  }
  const text = new TextDecoder().decode(await file.readBytes());
  try {
    return parseOpenAir(text);
  } catch (error) {
    throw error instanceof OpenAirParseError
      ? new UserFacingError(MESSAGE_BY_CODE[error.code])
      : error;
  }
}
