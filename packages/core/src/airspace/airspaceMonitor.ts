import { MINUTE_MS } from '../time';
import type { TrackPoint } from '../track';
import { canBeActive, type Airspace } from './airspace';
import type { AirspaceIndex, AirspaceProximity } from './airspaceIndex';
import {
  DEFAULT_WARNING_CATEGORIES,
  getAirspaceCategory,
  type AirspaceCategory,
} from './categories';
import { MotionPredictor } from './motion';
import { getEnclosingBounds } from './planar';
import { findPredictedAirspaces } from './prediction';
import type { TerrainLookup } from './vertical';
import { WARNING_LEVELS, WarningState, type AirspaceWarningLevel } from './warningState';

export interface AirspaceWarning extends AirspaceProximity {
  /** Rises at once and falls after a delay. containment and the distances are always current. */
  level: AirspaceWarningLevel;
  /** True on the one fix at which the warning is to be spoken. */
  isAnnouncementDue: boolean;
  /** Set while muted. A muted warning is still listed, but never announced. */
  mutedUntilMs: number | undefined;
}

/** An empty list of warnings says only that the loaded data gives no reason for one. */
export interface AirspaceStatus {
  nearest: AirspaceProximity | undefined;
  /** Unmuted first, then the most severe, then the oldest. */
  warnings: AirspaceWarning[];
  /** False when no loaded airspace, of any category, is within about 50 km. */
  hasAirspaceData: boolean;
  hasTerrainData: boolean;
}

interface MonitorOptions {
  getTerrainM?: TerrainLookup;
  categories?: readonly AirspaceCategory[];
}

export const AIRSPACE_MUTE_DURATION_MS = 5 * MINUTE_MS;
const MAX_MUTE_DURATION_MS = 60 * MINUTE_MS;
const DATA_COVERAGE_RANGE_M = 50_000;
// Weather rarely separates the two altitudes by more; a stuck or miscalibrated sensor does.
const MAX_PRESSURE_OFFSET_M = 500;

function removeImplausiblePressure(fix: TrackPoint): TrackPoint {
  const offsetM = (fix.baroAltM ?? fix.gpsAltM) - fix.gpsAltM;
  return Math.abs(offsetM) > MAX_PRESSURE_OFFSET_M ? { ...fix, baroAltM: undefined } : fix;
}

function compareWarnings(first: AirspaceWarning, second: AirspaceWarning): number {
  return (
    Number(first.mutedUntilMs !== undefined) - Number(second.mutedUntilMs !== undefined) ||
    WARNING_LEVELS.indexOf(first.level) - WARNING_LEVELS.indexOf(second.level)
  );
}

/** Warns of airspace during one flight. It takes all times from the fixes. */
export class AirspaceMonitor {
  private index: AirspaceIndex;
  private readonly getTerrainM: TerrainLookup | undefined;
  private readonly motionPredictor = new MotionPredictor();
  private readonly warningStates = new Map<string, { airspace: Airspace; state: WarningState }>();
  private readonly muteEndTimesMs = new Map<string, number>();
  private categories: readonly AirspaceCategory[];
  private latestTimeMs = -Infinity;

  constructor(index: AirspaceIndex, options: MonitorOptions = {}) {
    this.index = index;
    this.getTerrainM = options.getTerrainM;
    this.categories = options.categories ?? DEFAULT_WARNING_CATEGORIES;
  }

  /** Replaces the data during a flight. Warnings, announcement times and mutes carry over. */
  setIndex(index: AirspaceIndex): void {
    this.index = index;
  }

  setCategories(categories: readonly AirspaceCategory[]): void {
    this.categories = categories;
  }

  /** Mutes from the latest fix for durationMs, at most MAX_MUTE_DURATION_MS, and returns the end. */
  muteAirspace(airspaceId: string, durationMs = AIRSPACE_MUTE_DURATION_MS): number {
    const endMs = this.latestTimeMs + Math.min(durationMs, MAX_MUTE_DURATION_MS);
    this.muteEndTimesMs.set(airspaceId, endMs);
    return endMs;
  }

  addFix(point: TrackPoint): AirspaceStatus {
    const fix = removeImplausiblePressure(point);
    // After a backward clock step, stored times would extend mutes and delay announcements.
    if (fix.timeMs < this.latestTimeMs - MINUTE_MS) {
      this.warningStates.clear();
      this.muteEndTimesMs.clear();
    }
    this.latestTimeMs = fix.timeMs;
    const nearest = this.index.findNearest(fix, {
      getTerrainM: this.getTerrainM,
      filter: (airspace) => this.isSelected(airspace) && canBeActive(airspace, fix.timeMs),
    });
    return {
      nearest,
      warnings: this.updateWarnings(fix),
      hasAirspaceData:
        nearest !== undefined ||
        this.index.findInBounds(getEnclosingBounds([fix], DATA_COVERAGE_RANGE_M)).length > 0,
      hasTerrainData: this.getTerrainM?.(fix) !== undefined,
    };
  }

  private isSelected(airspace: Airspace): boolean {
    return this.categories.includes(getAirspaceCategory(airspace));
  }

  private updateWarnings(fix: TrackPoint): AirspaceWarning[] {
    const motion = this.motionPredictor.addFix(fix);
    const predictedAirspaces = findPredictedAirspaces(this.index, motion, this.getTerrainM);
    for (const airspace of predictedAirspaces) {
      if (!this.warningStates.has(airspace.id) && this.isSelected(airspace)) {
        this.warningStates.set(airspace.id, { airspace, state: new WarningState() });
      }
    }

    const warnings: AirspaceWarning[] = [];
    for (const { airspace, state } of this.warningStates.values()) {
      const proximity = this.index.getProximity(airspace, fix, this.getTerrainM);
      const detectedLevel = predictedAirspaces.some(({ id }) => id === airspace.id)
        ? getWarningLevel(proximity, fix.timeMs)
        : undefined;
      const level = state.updateLevel(detectedLevel, fix.timeMs);
      if (!level || !this.isSelected(airspace)) {
        this.warningStates.delete(airspace.id);
        continue;
      }
      const muteEndMs = this.muteEndTimesMs.get(airspace.id) ?? -Infinity;
      const isMuted = fix.timeMs < muteEndMs;
      if (isMuted) {
        state.resetAnnouncement();
      }
      // A level that is only being held is no longer true, so it is not spoken.
      const isAnnouncementDue =
        !isMuted && level === detectedLevel && state.claimAnnouncement(level, fix.timeMs);
      const mutedUntilMs = isMuted ? muteEndMs : undefined;
      warnings.push({ ...proximity, level, isAnnouncementDue, mutedUntilMs });
    }
    return warnings.sort(compareWarnings);
  }
}

function getWarningLevel(
  { airspace, containment }: AirspaceProximity,
  timeMs: number,
): AirspaceWarningLevel {
  return containment !== 'outside' && canBeActive(airspace, timeMs) ? containment : 'approaching';
}
