import { createSheetOptions } from '../../navigation/screenOptions';
import { EditFlightScreen } from './EditFlightScreen';
import { FlightDetailScreen } from './FlightDetailScreen';

export const flightScreens = {
  FlightDetail: { screen: FlightDetailScreen, options: { title: 'Flight' } },
  EditFlight: { screen: EditFlightScreen, options: createSheetOptions('Edit flight') },
};
