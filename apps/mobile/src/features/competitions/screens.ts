import { createSheetOptions } from '../../navigation/screenOptions';
import { CompetitionEntryScreen } from './CompetitionEntryScreen';
import { CompetitionScreen } from './CompetitionScreen';
import { EditCompetitionScreen } from './EditCompetitionScreen';
import { ExcludeFlightScreen } from './ExcludeFlightScreen';

export const competitionScreens = {
  Competition: { screen: CompetitionScreen, options: { title: 'Competition' } },
  CompetitionEntry: { screen: CompetitionEntryScreen, options: { title: 'Flights' } },
  EditCompetition: {
    screen: EditCompetitionScreen,
    options: createSheetOptions('New competition'),
  },
  ExcludeFlight: { screen: ExcludeFlightScreen, options: createSheetOptions('Exclude flight') },
};
