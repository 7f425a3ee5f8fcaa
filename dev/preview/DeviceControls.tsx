import { useEffect, useReducer, type ReactNode } from 'react';

import type { LocationAccess } from '../../apps/mobile/src/services/location';
import type { FakeServices } from '../fakes/fakeServices';

const ACCESS_OPTIONS: LocationAccess[] = [
  'undetermined',
  'granted',
  'approximate',
  'denied',
  'disabled',
];
// The app changes the fakes too, and they send no events.
const REFRESH_INTERVAL_MS = 500;

interface DeviceSwitch {
  label: string;
  isOn(fakes: FakeServices): boolean;
  setOn(fakes: FakeServices, isOn: boolean): void;
}

const SWITCHES: DeviceSwitch[] = [
  {
    label: 'Network',
    isOn: ({ network }) => network.status.getState().isOnline,
    setOn: ({ network }, isOn) => network.setOnline(isOn),
  },
  {
    label: 'Disk full',
    isOn: ({ fileStore }) => fileStore.isDiskFull,
    setOn: ({ fileStore }, isOn) => (fileStore.isDiskFull = isOn),
  },
  {
    label: 'Battery optimisation',
    isOn: ({ battery }) => battery.isOptimised,
    setOn: ({ battery }, isOn) => (battery.isOptimised = isOn),
  },
  {
    label: 'Bluetooth',
    isOn: ({ bluetooth }) => bluetooth.status.getState().state === 'on',
    setOn: ({ bluetooth }, isOn) => bluetooth.setState(isOn ? 'on' : 'off'),
  },
  {
    label: 'Simulated vario (pair it in Profile)',
    isOn: ({ bluetooth }) => bluetooth.isVarioOn,
    setOn: ({ bluetooth }, isOn) => bluetooth.setVarioOn(isOn),
  },
];

function setAccess({ location }: FakeServices, optionIndex: number): void {
  location.access = ACCESS_OPTIONS[optionIndex];
}

export function DeviceControls({ fakes }: { fakes: FakeServices }): ReactNode {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <form onChange={refresh} style={{ display: 'contents' }}>
      {SWITCHES.map(({ label, isOn, setOn }) => (
        <label key={label}>
          <input
            type="checkbox"
            checked={isOn(fakes)}
            onChange={({ target }) => setOn(fakes, target.checked)}
          />{' '}
          {label}
        </label>
      ))}
      <label>
        Location permission{' '}
        <select
          value={fakes.location.access}
          onChange={({ target }) => setAccess(fakes, target.selectedIndex)}
        >
          {ACCESS_OPTIONS.map((access) => (
            <option key={access}>{access}</option>
          ))}
        </select>
      </label>
    </form>
  );
}
