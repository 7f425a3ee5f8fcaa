import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';

export function PlanButton(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Button
      label="Plan"
      variant="secondary"
      icon={Route}
      isFlexible
      onPress={() => navigate('Planner')}
    />
  );
}
