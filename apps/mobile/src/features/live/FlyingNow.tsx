import { HOUR_MS } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { LivePilotRow } from './LivePilotRow';
import type { PilotStatus } from './pilotStatus';
import { useActivePilots } from './useActivePilots';

const MAX_FLYING_ROW_COUNT = 5;
const MAX_FLYING_FIX_AGE_MS = HOUR_MS;
// An SOS has its own card at the top of Home.
const WAITING_STATUSES: PilotStatus[] = ['no_response', 'position_timeout', 'need_lift'];

/** Home's section: every friend who may need help, and the first few who are in the air. */
export function FlyingNow(): ReactNode {
  const { navigate } = useNavigation();
  const { pilots, nowMs } = useActivePilots();
  const flyingPilots = pilots.filter(
    ({ status, position }) =>
      status === 'flying' && position && nowMs - Date.parse(position.t) < MAX_FLYING_FIX_AGE_MS,
  );
  const shownPilots = [
    ...pilots.filter(({ status }) => WAITING_STATUSES.includes(status)),
    ...flyingPilots.slice(0, MAX_FLYING_ROW_COUNT),
  ];
  if (shownPilots.length === 0) {
    return null;
  }
  return (
    <Section
      title="Flying now"
      trailing={
        <Button
          label="Live map"
          accessibilityLabel="Open the live map"
          variant="plain"
          onPress={() => navigate('Tabs', { screen: 'Pilots', params: { section: 'live' } })}
        />
      }
    >
      <RowGroup>
        {shownPilots.map((pilot) => (
          <LivePilotRow key={pilot.id} pilot={pilot} nowMs={nowMs} />
        ))}
      </RowGroup>
    </Section>
  );
}
