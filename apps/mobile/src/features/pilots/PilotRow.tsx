import type { Pilot } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { describePilot, formatPilotName } from './labels';

export function PilotRow({ pilot, tagLabel }: { pilot: Pilot; tagLabel?: string }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={pilot.displayName} />}
      title={formatPilotName(pilot.displayName)}
      subtitle={describePilot(pilot)}
      trailing={tagLabel === undefined ? undefined : <Tag label={tagLabel} />}
      onPress={() => navigate('Pilot', { pilotId: pilot.id })}
    />
  );
}
