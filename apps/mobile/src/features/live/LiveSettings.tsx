import { NO_RESPONSE_TIMEOUT_MINUTES, type SettingsFields } from '@flight-logger/contract';
import { formatDuration, MINUTE_MS } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { Card, RowGroup } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { PickerField } from '../../ui/PickerField';
import { useAction } from '../../ui/useAction';
import { useOpenFriends } from '../safety/useOpenFriends';
import { TrackerSharingNotice } from '../trackers/TrackerSharingNotice';
import { AudienceField } from './AudienceField';
import { formatNames } from './labels';
import { useOwnStatus } from './useLive';

const TIMEOUT_OPTIONS = [10, 20, 30, 45, 60, 120, 240, null].map((value) => ({
  value,
  label: value === null ? 'Never' : `After ${formatDuration(value * MINUTE_MS)}`,
}));

export function LiveSettings(): ReactNode {
  const { navigate } = useNavigation();
  const openFriends = useOpenFriends();
  const { data } = useAccount();
  const settings = useSingleton(data.settings);
  const { retrieveMembers, followLinkCount } = useOwnStatus();
  const update = useAction((changes: Partial<SettingsFields>) => data.settings.update(changes));
  return (
    <>
      <Card>
        <AudienceField />
      </Card>
      <TrackerSharingNotice />
      <ErrorNotice error={update.error} />
      <RowGroup>
        <SwitchRow
          title="Auto-share on takeoff"
          subtitle="When this is off, you start sharing from the flight computer."
          isOn={settings.autoShareOnTakeoff}
          onChange={(autoShareOnTakeoff) => update.run({ autoShareOnTakeoff })}
        />
        <ListRow
          title="Retrieve members"
          subtitle={
            retrieveMembers && (formatNames(retrieveMembers) || 'None, so nobody gets your SOS')
          }
          icon={Users}
          onPress={openFriends}
        />
        <ListRow
          title="Follow links"
          subtitle="For family with no account"
          icon={Link}
          value={followLinkCount ? String(followLinkCount) : undefined}
          onPress={() => navigate('FollowLinks')}
        />
      </RowGroup>
      <Card>
        <PickerField
          label="Alert if my positions stop in flight"
          hint={`While you share, this alerts your retrieve members. So does a landing with no word from you for ${NO_RESPONSE_TIMEOUT_MINUTES} min.`}
          options={TIMEOUT_OPTIONS}
          value={settings.positionTimeoutMinutes}
          onChange={(positionTimeoutMinutes) => update.run({ positionTimeoutMinutes })}
        />
      </Card>
    </>
  );
}
