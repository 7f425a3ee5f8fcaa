import { createSheetOptions } from '../../navigation/screenOptions';
import { ExportScreen } from './ExportScreen';

export const exportScreens = {
  Export: { screen: ExportScreen, options: createSheetOptions('Export') },
};
