import { createSheetOptions } from '../../navigation/screenOptions';
import { CorrectTimesScreen } from '../debrief/CorrectTimesScreen';
import { PhasesScreen } from '../debrief/PhasesScreen';
import { ShareFlightScreen } from '../debrief/ShareFlightScreen';
import { EditFlightScreen } from './EditFlightScreen';
import { FlightDetailScreen } from './FlightDetailScreen';

// From iOS 26, a swipe to the right anywhere goes back, which would take over a drag on a chart.
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const flightScreens = {
  FlightDetail: {
    screen: FlightDetailScreen,
    options: { ...CHART_SCREEN_OPTIONS, title: 'Flight' },
  },
  FlightPhases: {
    screen: PhasesScreen,
    options: { ...CHART_SCREEN_OPTIONS, title: 'Thermals and glides' },
  },
  EditFlight: { screen: EditFlightScreen, options: createSheetOptions('Edit flight') },
  CorrectFlightTimes: {
    screen: CorrectTimesScreen,
    options: createSheetOptions('Takeoff and landing'),
  },
  ShareFlight: { screen: ShareFlightScreen, options: createSheetOptions('Share flight') },
};
