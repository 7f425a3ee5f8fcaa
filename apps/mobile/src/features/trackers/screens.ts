import { createSheetOptions } from '../../navigation/screenOptions';
import { PairTrackerScreen } from './PairTrackerScreen';
import { TrackersScreen } from './TrackersScreen';

export const trackerScreens = {
  Trackers: { screen: TrackersScreen, options: { title: 'Trackers' } },
  PairTracker: { screen: PairTrackerScreen, options: createSheetOptions('Pair a tracker') },
};
