import { z } from 'zod';

import { createTextSchema } from '../scalars';

const MAX_IDENTIFIER_LENGTH = 500;

/** Each type is also the source of its positions. `tracker` is a device that posts our JSON. */
export const trackerTypeSchema = z.enum(['inreach', 'spot', 'ogn', 'osmand', 'tracker']);
export type TrackerType = z.infer<typeof trackerTypeSchema>;

/** An OsmAnd app has no identifier of its own. */
type IdentifiedType = Exclude<TrackerType, 'osmand'>;

const MAPSHARE_LINK_PATTERN =
  /(?:^|[\s/.-])(?:share|inreach|explore)\.garmin\.com\/(?:feed\/)?(?:share\/)?([\w-]{1,64})\/?(?:$|[\s?#])/i;
const MAPSHARE_NAME_PATTERN = /^([\w-]{1,64})$/;
const SPOT_FEED_ID_PATTERN = /(?:^|glId=|\/feed\/)([a-z\d]{32,33})(?:$|[\s/&#])/i;
// FLARM and FANET share one address space, so their prefixes are not part of the device ID.
const OGN_ADDRESS_PATTERN = /^(?:FLR|FNT|0X)?((?:OGN|ICA)?[\dA-F]{6})$/;
const DEVICE_ID_PATTERN = /^([\w.:-]{1,64})$/;

/** Returns the device ID in a link or an ID as a pilot pastes it, or undefined if it has none. */
export function parseDeviceId(type: IdentifiedType, text: string): string | undefined {
  switch (type) {
    case 'inreach':
      return (MAPSHARE_LINK_PATTERN.exec(text) ?? MAPSHARE_NAME_PATTERN.exec(text))?.[1];
    case 'spot':
      return SPOT_FEED_ID_PATTERN.exec(text)?.[1];
    case 'ogn':
      return OGN_ADDRESS_PATTERN.exec(text.toUpperCase().replace(/[\s:-]/g, ''))?.[1];
    case 'tracker':
      return DEVICE_ID_PATTERN.exec(text)?.[1];
  }
}

const INVALID_IDENTIFIER_MESSAGES: Record<IdentifiedType, string> = {
  inreach: 'Paste your MapShare link. It starts with share.garmin.com.',
  spot: 'Paste the XML feed ID or link. A short maps.findmespot.com link does not contain it.',
  ogn: 'Enter the six characters of the address, such as 11A2F3.',
  tracker: 'Enter the ID that the device sends, without spaces, such as TRK-0042.',
};

export const trackerPairingSchema = z
  .object({
    type: trackerTypeSchema.default('tracker'),
    /** A device ID or a share link. */
    deviceId: createTextSchema(MAX_IDENTIFIER_LENGTH),
    /** For type `tracker`: accept its messages without a token. */
    isIdOnly: z.boolean().default(false),
  })
  .superRefine(({ type, deviceId }, context) => {
    if (type !== 'osmand' && !parseDeviceId(type, deviceId)) {
      const message = INVALID_IDENTIFIER_MESSAGES[type];
      context.addIssue({ code: 'custom', path: ['deviceId'], message });
    }
  });
export type TrackerPairing = z.infer<typeof trackerPairingSchema>;
