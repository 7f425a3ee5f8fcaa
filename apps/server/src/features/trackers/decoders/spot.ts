import { SECOND_MS } from '@flight-logger/core';
import { z } from 'zod';

import { parsePosition, type TrackerMessage, type TrackerStatus } from '../message';
import { ProviderError } from '../providerError';

const NO_MESSAGES_CODE = 'E-0195';
const UNKNOWN_FEED_CODE = 'E-0160';

const STATUS_BY_MESSAGE_TYPE = new Map<string, TrackerStatus>([
  ['OK', 'ok'],
  ['HELP', 'emergency'],
  ['HELP-CANCEL', 'emergency_cancelled'],
]);

/** SPOT sends a list of one item as the item itself. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => [value].flat(), z.array(itemSchema));
}

const messageSchema = z.object({
  unixTime: z.uint32(),
  messageType: z.string(),
  latitude: z.number().optional(),
  longitude: z.number().optional(),
  altitude: z.number().nullish(),
});

const responseSchema = z.union([
  z.object({
    feedMessageResponse: z.object({
      messages: z.object({ message: createListSchema(messageSchema) }).default({ message: [] }),
    }),
  }),
  z.object({ errors: z.object({ error: createListSchema(z.object({ code: z.string() })) }) }),
]);

function parseResponse(text: string): z.infer<typeof responseSchema> {
  try {
    return responseSchema.parse(JSON.parse(text).response);
  } catch {
    // The parser's own message quotes the feed, which holds positions.
    throw new ProviderError('feed_unreadable', 'Response is not a SPOT feed');
  }
}

function decodeMessage(message: z.infer<typeof messageSchema>): TrackerMessage {
  const status = STATUS_BY_MESSAGE_TYPE.get(message.messageType);
  // Models that measure no altitude send 0.
  const altM = message.altitude === 0 ? null : message.altitude;
  return {
    timeMs: message.unixTime * SECOND_MS,
    position: parsePosition({ lat: message.latitude, lon: message.longitude, altM }),
    status,
    isOnGround: status === 'ok',
  };
}

/** Decodes a SPOT JSON feed. Throws ProviderError if text is an error or anything else. */
export function decodeSpotFeed(text: string): TrackerMessage[] {
  const response = parseResponse(text);
  if ('feedMessageResponse' in response) {
    return response.feedMessageResponse.messages.message.map(decodeMessage);
  }
  const codes = response.errors.error.map(({ code }) => code);
  if (codes.includes(NO_MESSAGES_CODE)) {
    return [];
  }
  const errorCode = codes.includes(UNKNOWN_FEED_CODE) ? 'feed_not_found' : 'feed_unreadable';
  throw new ProviderError(errorCode, `SPOT returned the error ${codes.join(', ')}`);
}
