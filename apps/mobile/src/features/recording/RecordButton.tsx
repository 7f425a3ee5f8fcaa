import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { useRecording } from './useRecording';

export function RecordButton(): ReactNode {
  const { navigate } = useNavigation();
  const recording = useRecording();
  return (
    <Button
      label={recording ? 'Flight computer' : 'Record'}
      icon={recording ? Gauge : CircleDot}
      isLarge
      onPress={() => navigate('FlightComputer')}
    />
  );
}
