import { createSheetOptions } from '../../navigation/screenOptions';
import { SaveFlightScreen } from './SaveFlightScreen';

export const recordingScreens = {
  SaveFlight: { screen: SaveFlightScreen, options: createSheetOptions('Save flight') },
};
