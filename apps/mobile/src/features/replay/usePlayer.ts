import { clampNumber, type TimeRange } from '@flight-logger/core';
import { useEffect, useReducer, useState } from 'react';

import { useServices } from '../../RuntimeContext';
import type { Playback } from '../../services/terrainView';
import { getReplayTimeMs, isPlaying } from './playback';

const DEFAULT_SPEED = 50;

export interface Player {
  range: TimeRange;
  playback: Playback;
  /** The rate while playing. */
  speed: number;
  /** Starts again from the beginning if the replay has ended. */
  startPlayback(): void;
  pausePlayback(): void;
  setTime(timeMs: number): void;
  setSpeed(speed: number): void;
}

/** Holds a replay's clock. It changes on the pilot's commands, not on each frame. */
export function usePlayer(range: TimeRange): Player {
  const { clock } = useServices();
  const { startMs, endMs } = range;
  const [speed, setSpeed] = useState(DEFAULT_SPEED);
  const [playback, setPlayback] = useState<Playback>({
    timeMs: startMs,
    wallClockMs: 0,
    rate: 0,
    endMs,
  });

  /** Restarts the clock from its current reading, and pauses it if that is the end. */
  function updatePlayback(changes: Partial<Playback> = {}): void {
    const wallClockMs = clock.getTimeMs();
    setPlayback((previous) => {
      const readingMs = getReplayTimeMs(previous, wallClockMs);
      const timeMs = clampNumber(readingMs, startMs, endMs);
      const rate = readingMs < previous.endMs ? previous.rate : 0;
      return { timeMs, wallClockMs, rate, endMs, ...changes };
    });
  }

  function hasEnded(): boolean {
    return getReplayTimeMs(playback, clock.getTimeMs()) >= endMs;
  }

  // Adding or removing a flight changes the range.
  if (playback.endMs !== endMs || playback.timeMs < startMs) {
    updatePlayback();
  }

  return {
    range,
    playback,
    speed,
    startPlayback: () =>
      updatePlayback(hasEnded() ? { rate: speed, timeMs: startMs } : { rate: speed }),
    pausePlayback: () => updatePlayback({ rate: 0 }),
    setTime: (timeMs) => updatePlayback({ timeMs }),
    setSpeed(nextSpeed) {
      setSpeed(nextSpeed);
      if (playback.rate > 0 && !hasEnded()) {
        updatePlayback({ rate: nextSpeed });
      }
    },
  };
}

/** Returns the replay's time, and renders again every intervalMs while it advances. */
export function useReplayTimeMs(playback: Playback, intervalMs: number): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const timeMs = getReplayTimeMs(playback, clock.getTimeMs());
  const isAdvancing = isPlaying(playback, timeMs);

  useEffect(() => {
    if (!isAdvancing) {
      return;
    }
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [isAdvancing, intervalMs]);

  return timeMs;
}
