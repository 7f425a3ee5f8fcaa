import { canReachVertically, type VerticalPosition } from './vertical';

/** 'possiblyInside': within a margin on either side of a limit, or the terrain height is unknown. */
export type AirspaceContainment = 'outside' | 'possiblyInside' | 'inside';

export interface HorizontalPosition {
  isInside: boolean;
  /** Within HORIZONTAL_MARGIN_M of the boundary, on either side. */
  isNearBoundary: boolean;
}

/** GPS error, plus the 5 m by which a chord may deviate from its arc. */
export const HORIZONTAL_MARGIN_M = 20;

export function getContainment(
  horizontal: HorizontalPosition,
  vertical: VerticalPosition,
): AirspaceContainment {
  if (!(horizontal.isInside || horizontal.isNearBoundary) || !canReachVertically(vertical)) {
    return 'outside';
  }
  return vertical.isCertain && !horizontal.isNearBoundary ? 'inside' : 'possiblyInside';
}
