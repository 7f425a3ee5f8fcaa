import { createSheetOptions } from '../../navigation/screenOptions';
import { AddFlightScreen } from './AddFlightScreen';

export const logbookScreens = {
  AddFlight: { screen: AddFlightScreen, options: createSheetOptions('Flight without a track') },
};
