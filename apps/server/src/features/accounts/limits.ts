import { DAY_MS, HOUR_MS, MINUTE_MS } from '@flight-logger/core';

import type { RateLimit } from '../../http/rateLimiter';

// A competition field of 150 pilots can sign up together on one Wi-Fi address.
export const ATTEMPTS_PER_ADDRESS: RateLimit = {
  name: 'attempts_per_address',
  maxCount: 600,
  windowMs: 15 * MINUTE_MS,
};

export const SIGN_INS_PER_ACCOUNT: RateLimit = {
  name: 'sign_ins_per_account',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export const CODE_MAILS_PER_ACCOUNT: RateLimit = {
  name: 'code_mails_per_account',
  maxCount: 5,
  windowMs: HOUR_MS,
};

export const CODE_ATTEMPTS_PER_ACCOUNT: RateLimit = {
  name: 'code_attempts_per_account',
  maxCount: 20,
  windowMs: DAY_MS,
};
