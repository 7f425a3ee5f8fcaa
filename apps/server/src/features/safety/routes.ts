import { routes } from '@flight-logger/contract';
import { formatInstant, HOUR_MS } from '@flight-logger/core';
import type { Request } from 'express';

import type { ServerContext, ServerFeature } from '../../context';
import { getClientTimeMs } from '../../http/clientTime';
import { handleRoute } from '../../http/handler';
import { handleJob } from '../../jobs/job';
import { sendDueAlerts } from './alerts';
import { sendDueAlertsJob, sendSosMailJob } from './jobDefinitions';
import { confirmPickup, offerLift, reportLandingStatus, withdrawLiftOffer } from './landingReports';
import { sendSosMail } from './mails';
import { cancelSos, markSosSeen, raiseSos } from './sos';

// Each report notifies every viewer. An SOS is never rejected; only its mails have a limit.
const LANDING_REPORT_LIMIT = { name: 'landing_report', maxCount: 60, windowMs: HOUR_MS };

export function createSafetyFeature(context: ServerContext): ServerFeature {
  const { database, clock, rateLimiter } = context;

  function convertToServerInstant(request: Request, clientInstant: string): string {
    const nowMs = clock.getTimeMs();
    return formatInstant(Date.parse(clientInstant) + nowMs - getClientTimeMs(request, nowMs));
  }

  return {
    routes: [
      handleRoute(routes.raiseSos, ({ pilotId, params: { id }, body, request }) => {
        const pressedAt = convertToServerInstant(request, body.pressedAt);
        return raiseSos(context, { id, pilotId, pressedAt, fix: body.fix, source: 'phone' });
      }),
      handleRoute(routes.cancelSos, ({ pilotId, params: { id } }) =>
        cancelSos(context, { id, pilotId }),
      ),
      handleRoute(routes.markSosSeen, ({ pilotId, params }) =>
        markSosSeen(database, pilotId, params.id),
      ),
      handleRoute(
        routes.reportLandingStatus,
        async ({ pilotId, params: { id }, body, request }) => {
          const reportedAt = convertToServerInstant(request, body.reportedAt);
          await rateLimiter.consume(LANDING_REPORT_LIMIT, pilotId);
          await reportLandingStatus(context, { id, pilotId, status: body.status, reportedAt });
        },
      ),
      handleRoute(routes.offerLift, ({ pilotId, params }) =>
        offerLift(database, { reportId: params.id, driverId: pilotId }),
      ),
      handleRoute(routes.withdrawLiftOffer, ({ pilotId, params }) =>
        withdrawLiftOffer(database, { reportId: params.id, driverId: pilotId }),
      ),
      handleRoute(routes.confirmPickup, ({ pilotId, params }) =>
        confirmPickup(database, { reportId: params.id, driverId: pilotId }),
      ),
    ],
    jobs: [
      handleJob(sendDueAlertsJob, () => sendDueAlerts(database, clock.getTimeMs())),
      handleJob(sendSosMailJob, (payload) => sendSosMail(context, payload)),
    ],
  };
}
