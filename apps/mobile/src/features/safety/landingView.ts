import {
  NO_RESPONSE_TIMEOUT_MINUTES,
  type LandingReport,
  type LandingStatus,
  type OwnLiveView,
} from '@flight-logger/contract';

import { formatCount } from '../../ui/formatCount';
import { describeDrivers } from '../live/labels';
import type { LocalReport } from './landingReportQueue';

interface LandingChoice {
  label: string;
  status: LandingStatus;
}

export interface LandingView {
  title: string;
  message: string;
  isWarning?: boolean;
  choices: LandingChoice[];
  drivers?: LandingReport['drivers'];
}

const OK: LandingChoice = { label: "I'm OK", status: 'ok' };
const NEED_LIFT: LandingChoice = { label: 'I need a lift', status: 'need_lift' };
const CANCEL_LIFT: LandingChoice = { label: 'No lift needed', status: 'ok' };
const PICKED_UP: LandingChoice = { label: 'Picked up', status: 'picked_up' };

const VIEW_BY_STATUS: Record<LandingStatus, Pick<LandingView, 'title' | 'choices'>> = {
  ok: { title: 'You are OK', choices: [NEED_LIFT] },
  need_lift: { title: 'You need a lift', choices: [CANCEL_LIFT, PICKED_UP] },
  picked_up: { title: 'You were picked up', choices: [NEED_LIFT] },
};

/** isAlertExpected is true after a shared flight of a pilot who has retrieve members. */
export function getQuestionView({
  isAlertExpected,
  isFailing,
}: Record<'isAlertExpected' | 'isFailing', boolean>): LandingView {
  const view = { title: 'Landed safely?', choices: [OK, NEED_LIFT] };
  if (isFailing) {
    const message = 'Your position is not getting through. Your answer waits for a connection.';
    return { ...view, message, isWarning: true };
  }
  const message = isAlertExpected
    ? `With no answer ${NO_RESPONSE_TIMEOUT_MINUTES} min after landing, your retrieve members are alerted.`
    : 'Asking for a lift shares your position until you are picked up.';
  return { ...view, message };
}

/** For a lift request that the server holds but this phone sends no positions for. */
export function getRemoteLiftView({ drivers }: LandingReport): LandingView {
  return {
    title: 'Your lift request is still open',
    message: `${describeDrivers(drivers)}. Ask again to share this phone's position.`,
    choices: [CANCEL_LIFT, NEED_LIFT],
    drivers,
  };
}

/** Claims no more than the server has confirmed. */
export function getReportView(
  report: LocalReport,
  { landingReport, viewerCount }: Partial<OwnLiveView>,
  { isPositionSent }: { isPositionSent: boolean },
): LandingView {
  const view = VIEW_BY_STATUS[report.status];
  if (!report.isDelivered) {
    return { ...view, message: 'Not sent yet. It keeps trying.', isWarning: true };
  }
  if (viewerCount === 0) {
    return { ...view, message: 'No friend can see you, so nobody was notified.', isWarning: true };
  }
  const sentText = viewerCount ? `Sent to ${formatCount(viewerCount, 'friend')}.` : 'Sent.';
  if (report.status !== 'need_lift') {
    return { ...view, message: sentText };
  }
  const drivers = landingReport?.id === report.id ? landingReport.drivers : [];
  const positionText = isPositionSent ? 'is shared until pickup' : 'is not getting through yet';
  const message = `You asked for a lift. ${sentText} Your position ${positionText}.`;
  return { ...view, title: describeDrivers(drivers), message, isWarning: !isPositionSent, drivers };
}
