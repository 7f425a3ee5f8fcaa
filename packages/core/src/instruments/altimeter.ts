import { ALTITUDE_SOURCES, AltitudeChannel, type AltitudeSource } from './altitudeChannel';
import { isSampleStale } from './sampleAge';
import type { AltitudeSample, VarioFilter } from './varioFilter';

// Tolerates one missing sample at 1 Hz, yet the next source takes over before the reading is stale.
const FAILOVER_TIMEOUT_MS = 2500;
// A batch of fixes can be this late. A source further ahead predates a change of the clock.
const MAX_DELIVERY_DELAY_MS = 60_000;
// A minute of fixes averages out GPS noise, yet follows the error of pressure altitude in a climb.
const REFERENCE_FIX_COUNT = 60;

export interface AltimeterReading {
  source: AltitudeSource;
  /** The time of the source's last sample. */
  timeMs: number;
  /** Above mean sea level; undefined until a GPS fix has provided the reference. */
  altitudeM: number | undefined;
  /** The last sample above 1013.25 hPa, unfiltered; undefined when the source is GPS. */
  pressureAltitudeM: number | undefined;
  /** The standard deviation of altitudeM that comes from the sensor's noise. */
  altitudeNoiseM: number;
  /** The 1 s vario; undefined while the filter settles. */
  varioMps: number | undefined;
  /** The 10 s vario; undefined until the source has run that long. */
  averageVarioMps: number | undefined;
}

/** Filters every source all the time, so that a fallback is settled when it is needed. */
export class Altimeter {
  private readonly channels = new Map<AltitudeSource, AltitudeChannel>();
  private active: { source: AltitudeSource; filter: VarioFilter } | undefined;
  /** Added to the active filter's altitude; valid while referenceFixCount is positive. */
  private seaLevelOffsetM = 0;
  private referenceFixCount = 0;

  /** sample.altitudeM is above mean sea level for GPS, and pressure altitude otherwise. */
  addSample(source: AltitudeSource, sample: AltitudeSample): void {
    const filter = this.updateChannel(source, sample);
    if (!filter) {
      return;
    }
    // A source takes over only on its own sample, so a late fix cannot reselect one that timed out.
    if (filter !== this.active?.filter && source === this.selectSource(sample.timeMs)) {
      this.transferReference(filter, sample.timeMs);
      this.active = { source, filter };
    }
    if (source === 'gps') {
      this.updateReference(sample);
    }
  }

  getReading(nowMs: number): AltimeterReading | undefined {
    if (!this.active || isSampleStale(this.active.filter.lastSample.timeMs, nowMs)) {
      return undefined;
    }
    const { source, filter } = this.active;
    const hasReference = this.referenceFixCount > 0;
    return {
      source,
      timeMs: filter.lastSample.timeMs,
      altitudeM: hasReference ? filter.getAltitudeM(nowMs) + this.seaLevelOffsetM : undefined,
      pressureAltitudeM: source === 'gps' ? undefined : filter.lastSample.altitudeM,
      altitudeNoiseM: filter.getAltitudeNoiseM(),
      varioMps: filter.getVarioMps(),
      averageVarioMps: filter.getAverageVarioMps(),
    };
  }

  /** Returns the filter that took the sample, or undefined if the sample was rejected. */
  private updateChannel(source: AltitudeSource, sample: AltitudeSample): VarioFilter | undefined {
    if (!Number.isFinite(sample.altitudeM)) {
      return undefined;
    }
    const channel = this.channels.get(source);
    if (channel) {
      return channel.addSample(sample) ? channel.filter : undefined;
    }
    const newChannel = new AltitudeChannel(source, sample);
    this.channels.set(source, newChannel);
    return newChannel.filter;
  }

  /** Returns the preferred source among those that deliver samples, a settled one if possible. */
  private selectSource(nowMs: number): AltitudeSource | undefined {
    const channels = ALTITUDE_SOURCES.flatMap((source) => this.channels.get(source) ?? []);
    const liveChannels = channels.filter(({ filter }) => {
      const ageMs = nowMs - filter.lastSample.timeMs;
      return ageMs <= FAILOVER_TIMEOUT_MS && ageMs >= -MAX_DELIVERY_DELAY_MS;
    });
    return (liveChannels.find(({ filter }) => filter.isSettled()) ?? liveChannels.at(0))?.source;
  }

  /** Keeps the displayed altitude continuous, or discards the reference if there is none to keep. */
  private transferReference(nextFilter: VarioFilter, timeMs: number): void {
    const altitudeM = this.getReading(timeMs)?.altitudeM;
    if (altitudeM === undefined) {
      this.referenceFixCount = 0;
    } else {
      this.seaLevelOffsetM = altitudeM - nextFilter.getAltitudeM(timeMs);
    }
  }

  private updateReference(gpsSample: AltitudeSample): void {
    const filter = this.active?.filter;
    if (!filter || isSampleStale(filter.lastSample.timeMs, gpsSample.timeMs)) {
      return;
    }
    const measuredOffsetM = gpsSample.altitudeM - filter.getAltitudeM(gpsSample.timeMs);
    this.referenceFixCount = Math.min(this.referenceFixCount + 1, REFERENCE_FIX_COUNT);
    this.seaLevelOffsetM += (measuredOffsetM - this.seaLevelOffsetM) / this.referenceFixCount;
  }
}
