import { interpolateNumber } from '../math';
import { SECOND_MS } from '../time';
import type { AltimeterReading } from './altimeter';

/** Above this, the vario reports a climb. */
export const CLIMB_ON_MPS = 0.3;
const CLIMB_OFF_MPS = 0.2;
const SINK_HYSTERESIS_MPS = 0.2;
// Sensor noise crosses a threshold briefly; the slower GPS filter stays across it for longer.
const PRESSURE_ONSET_DELAY_MS = 500;
const GPS_ONSET_DELAY_MS = 3000;
// Noise can hold the vario across a threshold, but it cannot add up to much height.
const MIN_HEIGHT_TO_NOISE_RATIO = 5;

const FULL_SCALE_MPS = 10;
const BASE_FREQUENCY_HZ = 400;
const FULL_CLIMB_FREQUENCY_HZ = 1800;
// Phone speakers reproduce little below this.
const FULL_SINK_FREQUENCY_HZ = 200;
const BASE_PERIOD_MS = 600;
const FULL_CLIMB_PERIOD_MS = 150;

/** About twice a wing's sink rate in still air. */
export const DEFAULT_SINK_ALARM_MPS = -2.5;

/** A climb tone sounds for half of every periodMs. A sink tone is continuous. */
export type VarioTone =
  { kind: 'climb'; frequencyHz: number; periodMs: number } | { kind: 'sink'; frequencyHz: number };

export interface VarioToneOptions {
  isAirborne: boolean;
  /** The negative vertical speed below which the sink alarm sounds; omit it for no alarm. */
  sinkAlarmMps?: number;
}

type ToneInput = Pick<AltimeterReading, 'source' | 'timeMs' | 'varioMps' | 'altitudeNoiseM'>;

/** The time since the vario crossed a threshold. */
interface Crossing {
  kind: VarioTone['kind'];
  startMs: number;
  endMs: number;
  heightChangeM: number;
  isAudible: boolean;
}

function isConfirmed(crossing: Crossing, { source, altitudeNoiseM }: ToneInput): boolean {
  const durationMs = crossing.endMs - crossing.startMs;
  if (source === 'gps') {
    return durationMs >= GPS_ONSET_DELAY_MS;
  }
  const isWithinNoise =
    Math.abs(crossing.heightChangeM) < MIN_HEIGHT_TO_NOISE_RATIO * altitudeNoiseM;
  return durationMs >= PRESSURE_ONSET_DELAY_MS && !isWithinNoise;
}

function createTone(kind: VarioTone['kind'], varioMps: number): VarioTone {
  const fraction = Math.min(Math.abs(varioMps) / FULL_SCALE_MPS, 1);
  if (kind === 'sink') {
    return {
      kind,
      frequencyHz: interpolateNumber(BASE_FREQUENCY_HZ, FULL_SINK_FREQUENCY_HZ, fraction),
    };
  }
  const frequencyHz = interpolateNumber(BASE_FREQUENCY_HZ, FULL_CLIMB_FREQUENCY_HZ, fraction);
  // Interpolating the beep rate, not the period, keeps small changes audible in weak lift.
  const periodMs = 1 / interpolateNumber(1 / BASE_PERIOD_MS, 1 / FULL_CLIMB_PERIOD_MS, fraction);
  return { kind, frequencyHz, periodMs };
}

/** Decides what the audio vario plays. */
export class VarioToneModel {
  private crossing: Crossing | undefined;

  /** Call with every reading. Returns the tone to play, or undefined for silence. */
  updateTone(reading: ToneInput | undefined, options: VarioToneOptions): VarioTone | undefined {
    if (reading?.varioMps === undefined || !options.isAirborne) {
      this.crossing = undefined;
      return undefined;
    }
    const kind = this.selectKind(reading.varioMps, options.sinkAlarmMps);
    if (!kind) {
      this.crossing = undefined;
      return undefined;
    }
    if (this.crossing?.kind !== kind) {
      this.crossing = {
        kind,
        startMs: reading.timeMs,
        endMs: reading.timeMs,
        heightChangeM: 0,
        isAudible: false,
      };
    }
    this.crossing.heightChangeM +=
      (reading.varioMps * (reading.timeMs - this.crossing.endMs)) / SECOND_MS;
    this.crossing.endMs = reading.timeMs;
    this.crossing.isAudible ||= isConfirmed(this.crossing, reading);
    return this.crossing.isAudible ? createTone(kind, reading.varioMps) : undefined;
  }

  private selectKind(varioMps: number, sinkAlarmMps = -Infinity): VarioTone['kind'] | undefined {
    const audibleKind = this.crossing?.isAudible ? this.crossing.kind : undefined;
    if (varioMps > (audibleKind === 'climb' ? CLIMB_OFF_MPS : CLIMB_ON_MPS)) {
      return 'climb';
    }
    const sinkThresholdMps = sinkAlarmMps + (audibleKind === 'sink' ? SINK_HYSTERESIS_MPS : 0);
    return varioMps < sinkThresholdMps ? 'sink' : undefined;
  }
}
