import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TabScreen } from '../../ui/Screen';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';

type PilotsSection = 'live' | 'friends' | 'competitions';
type PilotsScreenProps = StaticScreenProps<{ section?: PilotsSection } | undefined>;

const SECTION_OPTIONS: Option<PilotsSection>[] = [
  { value: 'live', label: 'Live' },
  { value: 'friends', label: 'Friends' },
  { value: 'competitions', label: 'Competitions' },
];

export function PilotsScreen({ route }: PilotsScreenProps): ReactNode {
  const { navigate } = useNavigation();
  const section = route.params?.section ?? 'live';
  return (
    <TabScreen
      title="Pilots"
      selector={
        <SegmentedControl
          label="Pilots section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={(value) => navigate('Tabs', { screen: 'Pilots', params: { section: value } })}
        />
      }
    >
      {null}
    </TabScreen>
  );
}
