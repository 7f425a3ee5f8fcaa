import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { useLoadedPlanId, usePilotNavigation } from './hooks';

/** Loads a plan into the flight computer from the plan's own screen, or unloads it. */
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
      {isLoaded && (
        <Button label="Unload" variant="secondary" onPress={() => pilotNavigation.unloadPlan()} />
      )}
      <Button label="Fly this plan" icon={Navigation} isFlexible onPress={flyPlan} />
    </Row>
  );
}
