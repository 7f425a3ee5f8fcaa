import { MINUTE_MS } from '@flight-logger/core';

import { getPhoneDate } from './dates';
import { useNowMs } from './useNowMs';

/** Returns today's date, YYYY-MM-DD, in the phone's time zone. */
export function useToday(): string {
  return getPhoneDate(useNowMs(MINUTE_MS));
}
