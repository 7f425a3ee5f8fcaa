import { SyncScreen } from './SyncScreen';

export const syncScreens = {
  Sync: { screen: SyncScreen, options: { title: 'Sync' } },
};
