import { z } from 'zod';

export const SOCKET_PATH = '/socket';
export const MAX_SOCKET_MESSAGE_BYTES = 4096;
export const MAX_SUBSCRIPTIONS_PER_SOCKET = 2000;
/** Each server process counts its own sockets. */
export const MAX_SOCKETS_PER_PILOT = 20;
export const SOCKET_HEARTBEAT_INTERVAL_MS = 25_000;
/** The server closes with this code when the access token is invalid, expires or is revoked. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** "kind:pilotId", such as "live:0b5f…". */
const channelSchema = z.templateLiteral([z.string().regex(/^[a-z]{1,20}$/), ':', z.uuid()]);

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string() }),
  z.object({ type: z.literal('subscribe'), channel: z.string().lowercase().pipe(channelSchema) }),
  z.object({ type: z.literal('unsubscribe'), channel: z.string() }),
]);
export type ClientMessage = z.input<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticated') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('subscribed'), channel: z.string() }),
  /** The subscription was not permitted, or is no longer. */
  z.object({ type: z.literal('denied'), channel: z.string() }),
  z.object({ type: z.literal('message'), channel: z.string(), data: z.unknown() }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
