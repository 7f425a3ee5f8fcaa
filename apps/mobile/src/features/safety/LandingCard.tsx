import { LANDED_SHARING_DURATION_MS, type LandingStatus } from '@flight-logger/contract';
import { MINUTE_MS } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useNowMs } from '../../ui/useNowMs';
import { isResponseDue } from '../live/sharingState';
import { useLive, useOwnStatus } from '../live/useLive';
import { useSharing } from '../live/useSharing';
import { ContactRow } from './ContactRow';
import { getQuestionView, getRemoteLiftView, getReportView, type LandingView } from './landingView';
import { LocationAccessNotice } from './LocationAccessNotice';
import { useSosStatus } from './useSosStatus';

/** Returns undefined if there is no recent landing, report or open lift request. */
export function useLandingView(): LandingView | undefined {
  const live = useLive();
  const status = useOwnStatus();
  const sharing = useStore(live.sharing.store);
  const { report } = useStore(live.reports.store);
  const { lastSent } = useStore(live.publisher.store);
  const isFailing = useSharing().status === 'failing';
  const nowMs = useNowMs(MINUTE_MS);
  if (isResponseDue(sharing, nowMs)) {
    const isAlertExpected = Boolean(sharing.landing?.isShared && status.retrieveMemberCount);
    return getQuestionView({ isAlertExpected, isFailing });
  }
  if (!report) {
    const { landingReport } = status;
    return landingReport?.status === 'need_lift' ? getRemoteLiftView(landingReport) : undefined;
  }
  const isRecent = nowMs - Date.parse(report.reportedAt) < LANDED_SHARING_DURATION_MS;
  const isOpen = report.status === 'need_lift' || !report.isDelivered;
  const isPositionSent = lastSent !== undefined && !isFailing;
  return isRecent || isOpen ? getReportView(report, status, { isPositionSent }) : undefined;
}

export function LandingCard({ view }: { view: LandingView }): ReactNode {
  const live = useLive();
  const confirm = useConfirm();
  const { retrieveMembers = [] } = useOwnStatus();
  const drivers = retrieveMembers.filter((member) =>
    view.drivers?.some(({ id }) => id === member.id),
  );
  const hasLiftRequest = !view.choices.some(({ status }) => status === 'need_lift');
  const report = useAction(async (status: LandingStatus) => {
    // These buttons appear where "I need a lift" was, so a double tap would end the request.
    const question = {
      title: 'End your lift request?',
      confirmLabel: 'End request',
      cancelLabel: 'Keep waiting',
    };
    if (!hasLiftRequest || (await confirm(question))) {
      live.reportLanding(status);
    }
  });
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="heading" aria-live="polite">
          {view.title}
        </Text>
        <Caption
          color={view.isWarning ? 'warning' : 'textSecondary'}
          variant={view.isWarning ? 'label' : 'caption'}
        >
          {view.message}
        </Caption>
      </Column>
      {hasLiftRequest && <LocationAccessNotice />}
      {drivers.map((driver) => (
        <View key={driver.id} style={styles.driver}>
          <ContactRow contact={driver} />
        </View>
      ))}
      <Row gap="s">
        {view.choices.map(({ label, status }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            isFlexible
            onPress={() => report.run(status)}
          />
        ))}
      </Row>
      <ErrorNotice error={report.error} />
    </Card>
  );
}

/** Shows the card after a landing and while a report is open. Otherwise it takes no space. */
export function LandingPrompt(): ReactNode {
  const { liveShare } = useSharing();
  const { isFlying } = useStore(useLive().sharing.store);
  const view = useLandingView();
  // "I'm OK" would contradict an SOS without cancelling it.
  const hasSos = useSosStatus()?.pressedAt !== undefined;
  return view && liveShare !== 'off' && !isFlying && !hasSos ? <LandingCard view={view} /> : null;
}

const styles = StyleSheet.create({
  // A row has its own padding.
  driver: { marginHorizontal: -SPACING.l, marginVertical: -SPACING.m },
});
