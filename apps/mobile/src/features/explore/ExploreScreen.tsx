import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui/Button';
import { TabScreen } from '../../ui/Screen';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { PlansView } from '../plans/PlansView';
import { RoutesView } from '../plans/RoutesView';
import { TakeoffsView } from '../sites/TakeoffsView';

type ExploreSection = 'takeoffs' | 'routes' | 'plans';

const SECTION_OPTIONS: Option<ExploreSection>[] = [
  { value: 'takeoffs', label: 'Takeoffs' },
  { value: 'routes', label: 'Routes' },
  { value: 'plans', label: 'Plans' },
];

export function ExploreScreen({
  route,
}: StaticScreenProps<{ section?: ExploreSection } | undefined>): ReactNode {
  const navigation = useNavigation();
  const section = route.params?.section ?? 'takeoffs';
  return (
    <TabScreen
      title="Explore"
      actions={
        section === 'takeoffs' && (
          <IconButton
            icon={Plus}
            accessibilityLabel="Add a takeoff"
            onPress={() => navigation.navigate('EditSite')}
          />
        )
      }
      selector={
        <SegmentedControl
          label="Section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={(value) => navigation.dispatch(CommonActions.setParams({ section: value }))}
        />
      }
    >
      {section === 'takeoffs' && <TakeoffsView />}
      {section === 'routes' && <RoutesView />}
      {section === 'plans' && <PlansView />}
    </TabScreen>
  );
}
