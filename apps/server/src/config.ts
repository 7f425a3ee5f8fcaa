import { z } from 'zod';

import { mapSettingsSchema } from './features/maps/settings';
import { trackerSettingsSchema } from './features/trackers/settings';

const configSchema = z.object({
  DATABASE_URL: z.string(),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  FORECAST_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIRECTORY: z.string(),
  /** The default is every interface. */
  LISTEN_ADDRESS: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .default('0.1.0'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...mapSettingsSchema.shape,
  ...trackerSettingsSchema.shape,
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** A fault in the set-up that the operator must fix; entry points print its message alone. */
export class SetupError extends Error {}

/** Validates the settings. An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new SetupError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}
