import { formatElapsedTime } from '@flight-logger/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeSensors } from '../fakes/playTrack';
import { PLAYBACK_SPEEDS, TrackPlayer } from '../fakes/trackPlayer';

export function GpsControls({ sensors }: { sensors: FakeSensors }): ReactNode {
  const player = useMemo(() => new TrackPlayer(sensors), [sensors]);
  const { trackName, isPlaying, speed, elapsedMs } = useStore(player.store);
  const [errorMessage, setErrorMessage] = useState('');
  useEffect(() => () => player.setPlaying(false), [player]);

  async function loadFile(file: File): Promise<void> {
    try {
      player.loadIgcFile(file.name, new Uint8Array(await file.arrayBuffer()));
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <span>
        {trackName}, at {formatElapsedTime(elapsedMs)}
      </span>
      <button onClick={() => player.setPlaying(!isPlaying)}>{isPlaying ? 'Pause' : 'Play'}</button>
      <label>
        Speed{' '}
        <select
          value={speed}
          onChange={({ target }) => player.store.setState({ speed: Number(target.value) })}
        >
          {PLAYBACK_SPEEDS.map((value) => (
            <option key={value} value={value}>
              {value}×
            </option>
          ))}
        </select>
      </label>
      <button onClick={() => player.loadSimulatedFlight()}>New simulated flight</button>
      <label>
        IGC file{' '}
        <input
          type="file"
          onChange={({ target }) => target.files?.[0] && void loadFile(target.files[0])}
        />
      </label>
      {errorMessage && <span role="alert">{errorMessage}</span>}
    </>
  );
}
