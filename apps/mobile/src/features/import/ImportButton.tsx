import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';

export function ImportButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="Import"
      icon={FileUp}
      variant="secondary"
      isFlexible
      onPress={() => navigation.navigate('Import')}
    />
  );
}
