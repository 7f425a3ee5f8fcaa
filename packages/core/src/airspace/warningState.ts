import { MINUTE_MS, SECOND_MS } from '../time';

/** In order of decreasing severity. */
export const WARNING_LEVELS = ['inside', 'possiblyInside', 'approaching'] as const;
export type AirspaceWarningLevel = (typeof WARNING_LEVELS)[number];

// The slowest thermalling circle, during most of which the wing points away from the airspace.
const HOLD_DURATION_MS = 45 * SECOND_MS;
const REPEAT_INTERVALS_MS: Record<AirspaceWarningLevel, number> = {
  inside: MINUTE_MS,
  possiblyInside: 2 * MINUTE_MS,
  approaching: 2 * MINUTE_MS,
};

/** The hysteresis and the announcement schedule of the warning for one airspace. */
export class WarningState {
  private readonly detectionTimesMs = {
    inside: -Infinity,
    possiblyInside: -Infinity,
    approaching: -Infinity,
  };
  private announcement: { level: AirspaceWarningLevel; timeMs: number } | undefined;

  /** Returns the most severe level of the last HOLD_DURATION_MS; undefined ends the warning. */
  updateLevel(
    detectedLevel: AirspaceWarningLevel | undefined,
    timeMs: number,
  ): AirspaceWarningLevel | undefined {
    if (detectedLevel) {
      this.detectionTimesMs[detectedLevel] = timeMs;
    }
    const heldLevel = WARNING_LEVELS.find(
      (level) => timeMs - this.detectionTimesMs[level] < HOLD_DURATION_MS,
    );
    // After a level has lapsed, reaching it again is a new escalation.
    if (heldLevel && this.announcement && isMoreSevere(this.announcement.level, heldLevel)) {
      this.announcement.level = heldLevel;
    }
    return heldLevel;
  }

  /** Returns whether an announcement of level is due, and if so records it as made. */
  claimAnnouncement(level: AirspaceWarningLevel, timeMs: number): boolean {
    const isDue =
      !this.announcement ||
      isMoreSevere(level, this.announcement.level) ||
      timeMs - this.announcement.timeMs >= REPEAT_INTERVALS_MS[level];
    if (isDue) {
      this.announcement = { level, timeMs };
    }
    return isDue;
  }

  resetAnnouncement(): void {
    this.announcement = undefined;
  }
}

function isMoreSevere(level: AirspaceWarningLevel, otherLevel: AirspaceWarningLevel): boolean {
  return WARNING_LEVELS.indexOf(level) < WARNING_LEVELS.indexOf(otherLevel);
}
