import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';

export function ImportButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="Import"
      icon={Download}
      variant="secondary"
      isFlexible
      onPress={() => navigation.navigate('Import')}
    />
  );
}
