export { getCourseTurnpoints, hasSameCentre } from './course';
export { isFaiTriangleTask } from './faiTriangle';
export { getGoalLine } from './goalLine';
export { getTaskDistanceM, optimiseTask, type OptimisedRoute } from './optimiseTask';
export type { NavigationFix, ReachedTurnpoint } from './reachedTurnpoints';
export * from './task';
export {
  TaskNavigator,
  taskProgressSchema,
  type TaskGuidance,
  type TaskProgress,
} from './taskNavigator';
export { MAX_XCTSK_LENGTH, parseXctsk } from './xctsk/parseXctsk';
export { writeCompressedXctskQr, writeXctskFile, writeXctskQr } from './xctsk/writeXctsk';
export { XctskParseError, type XctskParseErrorCode } from './xctsk/xctskParseError';
