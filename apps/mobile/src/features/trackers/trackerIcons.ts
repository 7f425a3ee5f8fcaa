import type { TrackerType } from '@flight-logger/contract';
import type { LucideIcon } from 'lucide-react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const ICON_BY_TRACKER_TYPE: Record<TrackerType, LucideIcon> = {
  inreach: Satellite,
  spot: Satellite,
  ogn: RadioTower,
  osmand: Smartphone,
  tracker: LocateFixed,
};
