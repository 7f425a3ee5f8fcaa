import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { PlanList } from './PlanList';

/** The Plans section of the Explore tab. */
export function PlansView(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <PlanList
      header={
        <Row>
          <Button label="New plan" icon={Plus} isFlexible onPress={() => navigate('Planner')} />
          <Button
            label="Scan task"
            variant="secondary"
            icon={QrCode}
            isFlexible
            onPress={() => navigate('Planner', { isImporting: true })}
          />
        </Row>
      }
      onSelect={(planId) => navigate('PlanDetail', { planId })}
    />
  );
}
