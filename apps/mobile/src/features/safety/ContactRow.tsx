import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { formatPilotName } from '../pilots/labels';
import { getCallUrl, getSmsUrl } from './contactUrls';
import { useOpenUrl } from './useOpenUrl';

interface ContactRowProps {
  contact: { displayName: string; phoneNumber: string | null };
  smsBody?: string;
}

export function ContactRow({ contact, smsBody = '' }: ContactRowProps): ReactNode {
  const { phoneNumber } = contact;
  const name = formatPilotName(contact.displayName);
  const openUrl = useOpenUrl();
  const buttons = phoneNumber !== null && (
    <Row gap="xs">
      <IconButton
        icon={MessageSquare}
        color="accent"
        accessibilityLabel={`Text ${name}`}
        onPress={() => openUrl.run(getSmsUrl(phoneNumber, smsBody, Platform.OS))}
      />
      <IconButton
        icon={Phone}
        color="accent"
        accessibilityLabel={`Call ${name}`}
        onPress={() => openUrl.run(getCallUrl(phoneNumber))}
      />
    </Row>
  );
  return (
    <View>
      <ListRow title={name} subtitle={phoneNumber ?? 'No phone number'} trailing={buttons} />
      <ErrorNotice error={openUrl.error} />
    </View>
  );
}
