import { SECOND_MS } from '@flight-logger/core';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { useNowMs } from '../../ui/useNowMs';
import { useCurrentFix } from '../live/useCurrentFix';
import { useLive, useOwnStatus } from '../live/useLive';
import { ContactRow } from './ContactRow';
import { EMERGENCY_NUMBER, formatSosMessage, getCallUrl, getSmsUrl } from './contactUrls';
import { CoordinatesRow } from './CoordinatesRow';
import { LocationAccessNotice } from './LocationAccessNotice';
import { useOpenUrl } from './useOpenUrl';

/** The ways to get help that need no data connection. */
export function EmergencyContacts(): ReactNode {
  const { retrieveMembers = [] } = useOwnStatus();
  const sosFix = useStore(useLive().sos.store).sos?.fix;
  const currentFix = useCurrentFix({ isEnabled: !sosFix });
  const fix = sosFix ?? currentFix;
  const nowMs = useNowMs(SECOND_MS);
  const openUrl = useOpenUrl();
  const smsBody = formatSosMessage(fix, nowMs);
  return (
    <>
      <Row gap="s">
        <Button
          label={`Call ${EMERGENCY_NUMBER}`}
          icon={Phone}
          isFlexible
          onPress={() => openUrl.run(getCallUrl(EMERGENCY_NUMBER))}
        />
        <Button
          label="Send SMS"
          icon={MessageSquare}
          variant="secondary"
          isFlexible
          onPress={() => openUrl.run(getSmsUrl('', smsBody, Platform.OS))}
        />
      </Row>
      <ErrorNotice error={openUrl.error} />
      <LocationAccessNotice />
      <RowGroup>
        {fix ? <CoordinatesRow fix={fix} nowMs={nowMs} /> : <ListRow title="No GPS position yet" />}
        {retrieveMembers.map((member) => (
          <ContactRow key={member.id} contact={member} smsBody={smsBody} />
        ))}
      </RowGroup>
    </>
  );
}
