import type { Equipment } from '@flight-logger/contract';
import { formatDuration, getEquipmentUsage } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';

import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount } from '../../RuntimeContext';
import { useEntities } from '../../sync/hooks';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/formatCount';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/Section';
import { useOwnFlights } from '../flights/queries';
import { compareEquipment, getEquipmentName } from './equipment';
import { hasUsage, KIND_LABELS } from './kinds';
import { RepackStatus } from './RepackStatus';

function EquipmentRow({ item }: { item: Equipment }): ReactNode {
  const { navigate } = useNavigation();
  const flights = useOwnFlights();
  const usage = useMemo(() => getEquipmentUsage(item, flights), [item, flights]);
  const details = item.retired ? [KIND_LABELS[item.kind].singular] : [];
  if (hasUsage(item.kind)) {
    details.push(formatDuration(usage.airtimeMs), formatCount(usage.flightCount, 'flight'));
  }
  return (
    <>
      <ListRow
        title={getEquipmentName(item)}
        subtitle={details.join(' · ')}
        onPress={() => navigate('EditEquipment', { itemId: item.id })}
      />
      {item.kind === 'reserve' && !item.retired && <RepackStatus key={item.id} reserve={item} />}
    </>
  );
}

export function EquipmentScreen(): ReactNode {
  const { navigate } = useNavigation();
  const account = useAccount();
  const items = [...useEntities(account.data.equipment)].sort(compareEquipment);
  const addItem = (): void => navigate('EditEquipment', {});
  return (
    <>
      <ScreenHeader
        headerRight={() => (
          <IconButton icon={Plus} accessibilityLabel="Add equipment" onPress={addItem} />
        )}
      />
      <List
        items={items}
        getKey={(item) => item.id}
        renderRow={(item) => <EquipmentRow item={item} />}
        getGroupKey={(item) => (item.retired ? 'Retired' : KIND_LABELS[item.kind].plural)}
        renderGroupHeader={(title) => <SectionHeader title={title} />}
        empty={
          <EmptyState
            icon={Backpack}
            title="No equipment yet"
            message="Add your wing to count its hours, and your reserve to be warned when its repack is overdue."
            action={{ label: 'Add your first item', onPress: addItem }}
          />
        }
        onRefresh={() => account.sync.task.run()}
      />
    </>
  );
}
