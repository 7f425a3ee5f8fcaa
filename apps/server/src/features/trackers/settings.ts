import { trackerTypeSchema, type TrackerType } from '@flight-logger/contract';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** No address has a default, so a provider is contacted only if the operator sets its address. */
export const trackerSettingsSchema = z.object({
  INREACH_FEED_URL: httpUrlSchema.optional(),
  SPOT_FEED_URL: httpUrlSchema.optional(),
  OGN_APRS_URL: z.url({ protocol: /^tcp$/ }).regex(/:\d+$/, 'expected tcp://HOST:PORT').optional(),
  OGN_DEVICE_DATABASE_URL: httpUrlSchema.optional(),
});
export type TrackerSettings = z.infer<typeof trackerSettingsSchema>;

export function getEnabledTypes(settings: TrackerSettings): TrackerType[] {
  const isEnabledByType: Record<TrackerType, boolean> = {
    inreach: Boolean(settings.INREACH_FEED_URL),
    spot: Boolean(settings.SPOT_FEED_URL),
    ogn: Boolean(settings.OGN_APRS_URL && settings.OGN_DEVICE_DATABASE_URL),
    osmand: true,
    tracker: true,
  };
  return trackerTypeSchema.options.filter((type) => isEnabledByType[type]);
}
