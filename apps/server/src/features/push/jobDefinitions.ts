import { pushDataSchema } from '@flight-logger/contract';
import { z } from 'zod';

/** Runs ahead of track analysis, tracker polls and account mail. */
export const URGENT_JOB_PRIORITY = -10;

const notificationSchema = pushDataSchema.extend({
  /** The retrieve member who acted, if it was not the pilot. */
  actorId: z.string().optional(),
});
export type PushNotification = z.infer<typeof notificationSchema>;

/** One job for each device, so that a retry repeats nothing on the others. */
export const sendPushJob = {
  name: 'send_push',
  payloadSchema: z.object({ notification: notificationSchema, tokenId: z.string() }),
  priority: URGENT_JOB_PRIORITY,
  // About 3.5 hours of retries.
  maxAttemptCount: 10,
};

export const checkPushReceiptJob = {
  name: 'check_push_receipt',
  payloadSchema: z.object({ receiptId: z.string(), tokenId: z.string() }),
  maxAttemptCount: 10,
};
