import { expect, test } from 'vitest';

import { parseConfig } from './config';

test.each(['DATABASE_URL', 'TOKEN_SECRET', 'SMTP_URL', 'MAIL_FROM', 'DATA_DIRECTORY'])(
  'names %s when it is missing',
  (settingName) => {
    expect(() => parseConfig({ [settingName]: '' })).toThrow(`${settingName}: not set`);
  },
);
