import type { LatLon } from '@flight-logger/core';

import type {
  LocationAccess,
  LocationHandler,
  LocationSource,
  RawFix,
} from '../../apps/mobile/src/services/location';
import { DEFAULT_TAKEOFF } from '../simulator/defaults';

export class FakeLocationSource implements LocationSource {
  access: LocationAccess = 'undetermined';
  /** What the pilot chooses in the permission dialog. */
  requestResult: LocationAccess = 'granted';
  position: LatLon = { lat: DEFAULT_TAKEOFF.lat, lon: DEFAULT_TAKEOFF.lon };
  isUpdating = false;
  private handler?: LocationHandler;

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestAccess(): Promise<LocationAccess> {
    if (this.access === 'undetermined') {
      this.access = this.requestResult;
    }
    return this.access;
  }

  setHandler(handler: LocationHandler): void {
    this.handler = handler;
  }

  async startUpdates(): Promise<void> {
    this.isUpdating = true;
  }

  async stopUpdates(): Promise<void> {
    this.isUpdating = false;
  }

  async getCurrentPosition(): Promise<LatLon> {
    return this.position;
  }

  /** Runs the location task once, if updates are on and permitted. */
  async emitFixes(fixes: RawFix[]): Promise<void> {
    if (this.isUpdating && this.access === 'granted') {
      await this.handler?.(fixes);
    }
  }
}
