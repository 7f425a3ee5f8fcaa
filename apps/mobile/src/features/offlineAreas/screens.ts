import { DownloadAreaScreen } from './DownloadAreaScreen';
import { OfflineAreasScreen } from './OfflineAreasScreen';

export const offlineAreaScreens = {
  OfflineAreas: { screen: OfflineAreasScreen, options: { title: 'Offline areas' } },
  // Not a sheet: iOS cannot present one while the takeoff picker is closing.
  DownloadArea: { screen: DownloadAreaScreen, options: { title: 'Download an area' } },
};
