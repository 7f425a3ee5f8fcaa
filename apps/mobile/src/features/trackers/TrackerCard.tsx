import type { Tracker } from '@flight-logger/contract';
import { formatAge } from '@flight-logger/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useNowMs } from '../../ui/useNowMs';
import { TRACKER_REFRESH_INTERVAL_MS, unpairTracker } from './queries';
import { ICON_BY_TRACKER_TYPE } from './trackerIcons';
import { MESSAGE_BY_TRACKER_ERROR, TEXT_BY_TRACKER_TYPE } from './trackerTexts';

export function TrackerCard({ tracker }: { tracker: Tracker }): ReactNode {
  const { type, deviceId, lastSeenAt, errorCode } = tracker;
  const account = useAccount();
  const confirm = useConfirm();
  const { colors } = useTheme();
  const nowMs = useNowMs(TRACKER_REFRESH_INTERVAL_MS);
  const Icon = ICON_BY_TRACKER_TYPE[type];
  const { name, field } = TEXT_BY_TRACKER_TYPE[type];
  const title = field ? `${name} ${deviceId}` : name;
  const unpair = useAction(async () => {
    const question = {
      title: `Unpair ${title}?`,
      message: 'Its positions and its SOS will no longer reach anyone here. Logged flights stay.',
      confirmLabel: 'Unpair',
    };
    if (await confirm(question)) {
      await unpairTracker(account, tracker.id);
    }
  });

  return (
    <Card>
      <Row>
        <Icon size={22} color={colors.accent} />
        <Column gap="none" isFlexible>
          <Text variant="label">{name}</Text>
          {field && (
            <Caption numberOfLines={1}>
              {tracker.isIdOnly ? `${deviceId} · ID only` : deviceId}
            </Caption>
          )}
          <Caption>
            {lastSeenAt
              ? `Last message ${formatAge(nowMs - Date.parse(lastSeenAt))}`
              : 'No message yet'}
          </Caption>
        </Column>
        <IconButton
          icon={Trash}
          color="danger"
          accessibilityLabel={`Unpair ${title}`}
          isDisabled={unpair.isPending}
          onPress={unpair.run}
        />
      </Row>
      {errorCode && <Notice tone="warning" message={MESSAGE_BY_TRACKER_ERROR[errorCode]} />}
      <ErrorNotice error={unpair.error} />
    </Card>
  );
}
