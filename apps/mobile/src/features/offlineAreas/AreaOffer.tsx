import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import type { OfflineArea } from './areaData';
import type { AreaSubject } from './DownloadAreaScreen';
import { useAreaProgress, useCoveringArea } from './hooks';

function AreaStatusRow({ area }: { area: OfflineArea }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon={area.content ? CircleCheck : Download}
      title="Offline area"
      subtitle={useAreaProgress(area).statusLabel}
      onPress={() => navigate('OfflineAreas')}
    />
  );
}

/** Offers to download the area around a takeoff or a plan, or shows the area that covers it. */
export function AreaOffer({ name, positions }: AreaSubject): ReactNode {
  const { navigate } = useNavigation();
  const area = useCoveringArea(positions);
  return (
    <RowGroup>
      {area ? (
        <AreaStatusRow area={area} />
      ) : (
        <ListRow
          icon={Download}
          title="Download this area"
          subtitle="For flying with no signal"
          onPress={() => navigate('DownloadArea', { name, positions })}
        />
      )}
    </RowGroup>
  );
}
