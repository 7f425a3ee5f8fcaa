import {
  formatDuration,
  formatNumber,
  type BadgeMetric,
  type BestCategory,
} from '@flight-logger/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Triangle from 'lucide-react-native/icons/triangle';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Wind from 'lucide-react-native/icons/wind';

import type { Format } from '../profile/useFormat';

interface MetricDisplay {
  icon: LucideIcon;
  /** A count has no unit. */
  isCount?: boolean;
  formatValue(value: number, format: Format): string;
}

const formatCountValue = (count: number): string => formatNumber(count);
const formatDistanceValue = (distanceM: number, format: Format): string =>
  format.distance(distanceM).text;
const formatAltitudeValue = (altitudeM: number, format: Format): string =>
  format.altitude(altitudeM).text;

/** How the quantities behind bests and badges are shown. */
export const METRICS: Record<BestCategory | BadgeMetric, MetricDisplay> = {
  freeDistance: { icon: Route, formatValue: formatDistanceValue },
  faiTriangle: { icon: Triangle, formatValue: formatDistanceValue },
  flatTriangle: { icon: TriangleRight, formatValue: formatDistanceValue },
  score: { icon: Star, formatValue: (score) => `${formatNumber(score, 1)} pts` },
  airtime: { icon: Timer, formatValue: formatDuration },
  altitude: { icon: MountainSnow, formatValue: formatAltitudeValue },
  gain: { icon: ArrowUpFromLine, formatValue: formatAltitudeValue },
  climb: { icon: TrendingUp, formatValue: (climbMps, format) => format.vario(climbMps).text },
  speed: { icon: Gauge, formatValue: (speedKmh, format) => format.speed(speedKmh).text },
  flightCount: { icon: Wind, formatValue: formatCountValue, isCount: true },
  totalAirtime: { icon: Clock, formatValue: formatDuration },
  totalDistance: { icon: Globe, formatValue: formatDistanceValue },
  siteCount: { icon: MapPin, formatValue: formatCountValue, isCount: true },
  calendarMonthCount: { icon: CalendarCheck, formatValue: formatCountValue, isCount: true },
};

export const BEST_LABELS: Record<BestCategory, string> = {
  freeDistance: 'Free distance',
  faiTriangle: 'FAI triangle',
  flatTriangle: 'Flat triangle',
  score: 'Points',
  airtime: 'Airtime',
  altitude: 'Altitude',
  gain: 'Gain',
  climb: 'Climb',
  speed: 'Speed',
};
