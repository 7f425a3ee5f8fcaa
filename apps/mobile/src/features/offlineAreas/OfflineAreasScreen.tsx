import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SitePickerSheet } from '../sites/SitePickerSheet';
import { AreaCard } from './AreaCard';
import { useOwnAreas } from './hooks';

export function OfflineAreasScreen(): ReactNode {
  const { navigate } = useNavigation();
  const areas = useOwnAreas();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Screen>
      {areas.length === 0 && (
        <EmptyState
          icon={Download}
          title="No offline areas"
          message="Download the area around a takeoff or a plan to have its map, ground altitude and airspace with no signal."
        />
      )}
      {areas.map((area) => (
        <AreaCard key={area.id} area={area} />
      ))}
      <Button label="Add an area" icon={Plus} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <SitePickerSheet
          onSelect={({ name, lat, lon }) =>
            navigate('DownloadArea', { name, positions: [{ lat, lon }] })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
