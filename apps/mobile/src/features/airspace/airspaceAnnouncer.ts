import { MINUTE_MS, type AirspaceWarning } from '@flight-logger/core';

import type { BaseRuntime } from '../../baseRuntime';
import { getUnits } from '../profile/useFormat';
import type { Recording } from '../recording/recording';
import { runIsolated } from '../recording/runIsolated';
import { CHECK_PROBLEM_LABELS, formatAnnouncement, type CheckProblem } from './proximityLabels';

// A flight along a border crosses the edge of the data many times.
const MIN_PROBLEM_INTERVAL_MS = 20 * MINUTE_MS;

function getWarningKey({ airspace, level }: AirspaceWarning): string {
  return `${airspace.id} ${level}`;
}

/** Makes the warnings of one recording audible. */
export class AirspaceAnnouncer {
  private readonly announcedKeys = new Set<string>();
  private readonly announcementTimeByProblem = new Map<CheckProblem, number>();
  private previousProblem?: CheckProblem;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly recording: Recording,
    private readonly isSpeechEnabled: () => boolean,
  ) {}

  announceWarnings(warnings: AirspaceWarning[]): void {
    // A pilot who waits at a takeoff beside an airspace hears of it once.
    const dueWarnings = warnings
      .filter((warning) => warning.isAnnouncementDue)
      .filter((warning) => this.isFlying() || !this.announcedKeys.has(getWarningKey(warning)));
    if (dueWarnings.length === 0) {
      return;
    }
    dueWarnings.forEach((warning) => this.announcedKeys.add(getWarningKey(warning)));
    const units = getUnits(this.runtime.getPilotData(this.recording.pilotId).settings.get());
    this.playAnnouncement(formatAnnouncement(dueWarnings, units));
  }

  /** Announces a problem that starts in flight, since silence would suggest that all is checked. */
  announceProblem(problem: CheckProblem | undefined, timeMs: number): void {
    const isNew = problem !== this.previousProblem;
    this.previousProblem = problem;
    if (!problem || !isNew || !this.isFlying()) {
      return;
    }
    const previousTimeMs = this.announcementTimeByProblem.get(problem) ?? -Infinity;
    if (timeMs - previousTimeMs >= MIN_PROBLEM_INTERVAL_MS) {
      this.announcementTimeByProblem.set(problem, timeMs);
      this.playAnnouncement(CHECK_PROBLEM_LABELS[problem]);
    }
  }

  private isFlying(): boolean {
    return this.recording.store.getState().flight.status === 'flying';
  }

  /** The alarm does not depend on the phone's speech engine, which can be absent or shut down. */
  private playAnnouncement(text: string): void {
    const { log, services } = this.runtime;
    void runIsolated(log, 'Play alarm', () => services.varioAudio.playAlarm());
    if (this.isSpeechEnabled()) {
      void runIsolated(log, 'Speak warning', () => services.speech.speak(text));
    }
    services.system.playHaptic('warning');
  }
}
