import { interpolateTrackPoint, parseIgc, SECOND_MS, type TrackPoint } from '@flight-logger/core';
import { createStore } from 'zustand/vanilla';

import { simulateFlight } from '../simulator';
import { playTrack, type FakeSensors } from './playTrack';

export const PLAYBACK_SPEEDS = [1, 5, 20, 100];
const TICK_INTERVAL_MS = 200;
// A longer step is a loss of GPS, and is played as one.
const MAX_INTERPOLATED_STEP_MS = 30 * SECOND_MS;

/** Plays a track into fake sensors at 1 Hz of simulated time, as if it were being flown now. */
export class TrackPlayer {
  readonly store = createStore(() => ({
    trackName: '',
    isPlaying: false,
    speed: 1,
    elapsedMs: 0,
  }));
  private points: TrackPoint[] = [];
  private nextIndex = 1;
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly sensors: FakeSensors) {
    this.loadSimulatedFlight();
  }

  loadSimulatedFlight(): void {
    this.loadTrack('Simulated flight', simulateFlight({ seed: Date.now() }).points);
  }

  /** Throws IgcParseError. */
  loadIgcFile(name: string, bytes: Uint8Array): void {
    this.loadTrack(name, parseIgc(new TextDecoder().decode(bytes)).points);
  }

  setPlaying(isPlaying: boolean): void {
    clearInterval(this.timer);
    this.store.setState({ isPlaying });
    if (!isPlaying) {
      return;
    }
    let fixTimeMs = Math.floor(this.sensors.clock.getTimeMs() / SECOND_MS) * SECOND_MS;
    let pendingMs = 0;
    this.timer = setInterval(() => {
      pendingMs += TICK_INTERVAL_MS * this.store.getState().speed;
      const points: TrackPoint[] = [];
      for (; pendingMs >= SECOND_MS; pendingMs -= SECOND_MS) {
        fixTimeMs += SECOND_MS;
        const point = this.advanceOneSecond();
        if (point) {
          points.push({ ...point, timeMs: fixTimeMs });
        }
      }
      void playTrack(this.sensors, points);
    }, TICK_INTERVAL_MS);
  }

  private loadTrack(trackName: string, points: TrackPoint[]): void {
    this.points = points;
    this.nextIndex = 1;
    this.store.setState({ trackName, elapsedMs: 0 });
  }

  private advanceOneSecond(): TrackPoint | undefined {
    const { points } = this;
    const elapsedMs = this.store.getState().elapsedMs + SECOND_MS;
    const timeMs = points[0].timeMs + elapsedMs;
    if (timeMs > points[points.length - 1].timeMs) {
      this.setPlaying(false);
      return undefined;
    }
    this.store.setState({ elapsedMs });
    while (points[this.nextIndex].timeMs < timeMs) {
      this.nextIndex++;
    }
    const [from, to] = points.slice(this.nextIndex - 1, this.nextIndex + 1);
    const isGap = to.timeMs - from.timeMs > MAX_INTERPOLATED_STEP_MS;
    return isGap ? undefined : interpolateTrackPoint(from, to, timeMs);
  }
}
