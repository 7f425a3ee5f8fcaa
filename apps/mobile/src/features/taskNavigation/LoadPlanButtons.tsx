import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { useLoadedPlanId, usePilotNavigation } from './hooks';

/** Opening the flight computer starts a recording, so a plan can also be loaded without that. */
export function LoadPlanButtons({ planId }: { planId: string }): ReactNode {
  const { navigate } = useNavigation();
  const pilotNavigation = usePilotNavigation();
  const isLoaded = useLoadedPlanId() === planId;

  function flyPlan(): void {
    pilotNavigation.loadPlan(planId);
    navigate('FlightComputer');
  }

  return (
    <Row gap="s">
      <Button
        label={isLoaded ? 'Unload' : 'Load for later'}
        variant="secondary"
        onPress={() => (isLoaded ? pilotNavigation.unloadPlan() : pilotNavigation.loadPlan(planId))}
      />
      <Button label="Fly this plan" isFlexible onPress={flyPlan} />
    </Row>
  );
}
