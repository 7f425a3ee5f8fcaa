import { PlanDetailScreen } from './PlanDetailScreen';
import { PlannerScreen } from './PlannerScreen';
import { RouteDetailScreen } from './RouteDetailScreen';

// From iOS 26, a swipe anywhere goes back by default, which would take over panning the map.
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const planScreens = {
  Planner: { screen: PlannerScreen, options: { ...MAP_SCREEN_OPTIONS, title: 'Planner' } },
  PlanDetail: { screen: PlanDetailScreen, options: { ...MAP_SCREEN_OPTIONS, title: 'Plan' } },
  RouteDetail: { screen: RouteDetailScreen, options: { ...MAP_SCREEN_OPTIONS, title: 'Route' } },
};
