import { createSheetOptions } from '../../navigation/screenOptions';
import { EditSiteScreen } from './EditSiteScreen';
import { SiteDetailScreen } from './SiteDetailScreen';

export const siteScreens = {
  SiteDetail: { screen: SiteDetailScreen, options: { title: 'Takeoff' } },
  EditSite: { screen: EditSiteScreen, options: createSheetOptions('Add a takeoff') },
};
