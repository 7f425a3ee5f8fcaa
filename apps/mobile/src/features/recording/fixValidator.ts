import { getGeoidHeightM, MINUTE_MS, type LatLon } from '@flight-logger/core';

import type { RawFix } from '../../services/location';

const MAX_ACCURACY_M = 50;
export const MAX_TIME_DIFFERENCE_MS = MINUTE_MS;

export interface GpsFix extends LatLon {
  timeMs: number;
  /** Above mean sea level; undefined for a 2D fix. */
  gpsAltM?: number;
}

function isUsable({ timeMs, lat, lon, accuracyM = 0 }: RawFix): boolean {
  const isInRange = Number.isFinite(timeMs) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // iOS marks an invalid position with a negative accuracy.
  return isInRange && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function convertToSeaLevel({ timeMs, lat, lon, ellipsoidAltM = NaN }: RawFix): GpsFix {
  const gpsAltM = ellipsoidAltM - getGeoidHeightM({ lat, lon });
  return { timeMs, lat, lon, gpsAltM: Number.isFinite(gpsAltM) ? gpsAltM : undefined };
}

function isNearTime(firstMs: number, secondMs: number): boolean {
  return Math.abs(firstMs - secondMs) <= MAX_TIME_DIFFERENCE_MS;
}

/**
 * Drops inaccurate fixes, and those whose time neither the phone's clock nor a neighbouring fix
 * confirms. The system may start with a cached fix from days ago, which would misdate a flight.
 */
export class FixValidator {
  private previous?: { fix: RawFix; isAccepted: boolean };

  /** Returns the fixes that this one releases: none, itself, or also the previous one. */
  addFix(fix: RawFix, phoneTimeMs: number): GpsFix[] {
    if (!isUsable(fix)) {
      return [];
    }
    const { previous } = this;
    const isConsecutive = previous !== undefined && isNearTime(previous.fix.timeMs, fix.timeMs);
    // iOS delivers its cached fix again whenever updates restart, and a fix cannot confirm itself.
    if (isConsecutive && fix.timeMs <= previous.fix.timeMs) {
      return [];
    }
    const isAccepted = isConsecutive || isNearTime(phoneTimeMs, fix.timeMs);
    this.previous = { fix, isAccepted };
    if (isConsecutive && !previous.isAccepted) {
      return [previous.fix, fix].map(convertToSeaLevel);
    }
    return isAccepted ? [convertToSeaLevel(fix)] : [];
  }
}
