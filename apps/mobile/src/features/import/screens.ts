import { createSheetOptions } from '../../navigation/screenOptions';
import { ImportScreen } from './ImportScreen';

export const importScreens = {
  Import: { screen: ImportScreen, options: createSheetOptions('Import flights') },
};
