import { z } from 'zod';

import { URGENT_JOB_PRIORITY } from '../push/jobDefinitions';

export const sendDueAlertsJob = {
  name: 'send_due_alerts',
  payloadSchema: z.object({}),
  schedule: '* * * * *',
  priority: URGENT_JOB_PRIORITY,
};

/** One job for each recipient, so that a rejected address neither delays nor repeats the others. */
export const sendSosMailJob = {
  name: 'send_sos_mail',
  payloadSchema: z.object({
    kind: z.enum(['sos', 'sos_cancelled']),
    pilotId: z.string(),
    recipientId: z.string(),
  }),
  priority: URGENT_JOB_PRIORITY,
};
