import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../RuntimeContext';
import { IconButton } from '../../ui/Button';
import { TabScreen } from '../../ui/Screen';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { useAction } from '../../ui/useAction';
import { BadgesSection } from '../badges/BadgesSection';
import { StatsSection } from '../stats/StatsSection';
import { AllFlights } from './AllFlights';
import { FlightSearch } from './FlightSearch';

type LogbookSection = 'flights' | 'search' | 'stats' | 'badges';

const SECTION_OPTIONS: Option<LogbookSection>[] = [
  { value: 'flights', label: 'Flights' },
  { value: 'stats', label: 'Stats' },
  { value: 'badges', label: 'Badges' },
];

export function LogbookScreen(): ReactNode {
  const { dialogs } = useServices();
  const { navigate } = useNavigation();
  const [section, setSection] = useState<LogbookSection>('flights');
  const isSearching = section === 'search';
  const addFlight = useAction(async () => {
    const screenName = await dialogs.showDialog<'Import' | 'AddFlight' | undefined>({
      title: 'Add flights',
      buttons: [
        { label: 'Cancel', choice: undefined, style: 'cancel' },
        { label: 'Enter by hand', choice: 'AddFlight' },
        { label: 'Import files', choice: 'Import' },
      ],
    });
    if (screenName) {
      navigate(screenName);
    }
  });

  return (
    <TabScreen
      title="Logbook"
      actions={
        <>
          <IconButton
            icon={isSearching ? X : Search}
            accessibilityLabel={isSearching ? 'Close search' : 'Search flights'}
            onPress={() => setSection(isSearching ? 'flights' : 'search')}
          />
          <IconButton icon={Plus} accessibilityLabel="Add flights" onPress={addFlight.run} />
        </>
      }
      selector={
        <SegmentedControl
          label="Logbook section"
          options={SECTION_OPTIONS}
          value={isSearching ? 'flights' : section}
          onChange={setSection}
        />
      }
    >
      {section === 'flights' && <AllFlights onAddFlight={addFlight.run} />}
      {section === 'search' && <FlightSearch />}
      {section === 'stats' && <StatsSection />}
      {section === 'badges' && <BadgesSection />}
    </TabScreen>
  );
}
