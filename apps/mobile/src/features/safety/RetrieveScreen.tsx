import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Card, RowGroup } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { AudienceField } from '../live/AudienceField';
import { useLive, useOwnStatus } from '../live/useLive';
import { useSharing } from '../live/useSharing';
import { ContactRow } from './ContactRow';
import { LandingCard, useLandingView } from './LandingCard';
import { getQuestionView } from './landingView';
import { useSosStatus } from './useSosStatus';

function ReportSection(): ReactNode {
  const { liveShare } = useSharing();
  const { isFlying } = useStore(useLive().sharing.store);
  const view = useLandingView() ?? getQuestionView({ isAlertExpected: false, isFailing: false });
  const hasSos = useSosStatus()?.pressedAt !== undefined;
  const { navigate } = useNavigation();
  if (hasSos) {
    return (
      <Notice
        tone="danger"
        message="Your SOS is active. If you are safe, cancel it first."
        action={{ label: 'Open', onPress: () => navigate('Sos') }}
      />
    );
  }
  if (liveShare === 'off') {
    return (
      <Notice message="To say that you are OK or need a lift, first choose who can see you." />
    );
  }
  if (isFlying) {
    return (
      <Notice message="No landing has been detected yet. Stop the recording if you have landed." />
    );
  }
  return <LandingCard view={view} />;
}

/** Also serves a pilot who flew with no recording on this phone. */
export function RetrieveScreen(): ReactNode {
  const live = useLive();
  const { retrieveMembers = [] } = useOwnStatus();
  return (
    <Screen onRefresh={() => live.refreshViews()}>
      <ReportSection />
      <Card>
        <AudienceField />
      </Card>
      {retrieveMembers.length > 0 && (
        <Section title="Retrieve members">
          <RowGroup>
            {retrieveMembers.map((member) => (
              <ContactRow key={member.id} contact={member} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
