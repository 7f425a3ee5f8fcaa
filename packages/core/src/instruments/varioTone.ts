import type { AltimeterReading } from './altimeter';

/** Above this, the vario reports a climb. */
export const CLIMB_ON_MPS = 0.3;
const CLIMB_OFF_MPS = 0.2;
const SINK_HYSTERESIS_MPS = 0.2;
// Sensor noise crosses a threshold briefly; the slower GPS filter stays across it for longer.
const PRESSURE_ONSET_DELAY_MS = 500;
const GPS_ONSET_DELAY_MS = 3000;

const FULL_SCALE_MPS = 10;
const BASE_FREQUENCY_HZ = 400;
const FULL_CLIMB_FREQUENCY_HZ = 1800;
// Phone speakers reproduce little below this.
const FULL_SINK_FREQUENCY_HZ = 200;
const BASE_PERIOD_MS = 600;
const FULL_CLIMB_PERIOD_MS = 150;
const BEEP_DUTY_CYCLE = 0.5;

/** About twice a wing's sink rate in still air. */
export const DEFAULT_SINK_ALARM_MPS = -2.5;

/** A climb tone sounds for beepDurationMs in every periodMs. A sink tone is continuous. */
export type VarioTone =
  | { kind: 'climb'; frequencyHz: number; periodMs: number; beepDurationMs: number }
  | { kind: 'sink'; frequencyHz: number };

export interface VarioToneOptions {
  isAirborne: boolean;
  /** The negative vertical speed below which the sink alarm sounds; omit it for no alarm. */
  sinkAlarmMps?: number;
}

type ToneInput = Pick<AltimeterReading, 'source' | 'timeMs' | 'varioMps'>;

function createTone(kind: VarioTone['kind'], varioMps: number): VarioTone {
  const fraction = Math.min(Math.abs(varioMps) / FULL_SCALE_MPS, 1);
  const interpolate = (base: number, full: number): number => base + (full - base) * fraction;
  if (kind === 'sink') {
    return { kind, frequencyHz: interpolate(BASE_FREQUENCY_HZ, FULL_SINK_FREQUENCY_HZ) };
  }
  const frequencyHz = interpolate(BASE_FREQUENCY_HZ, FULL_CLIMB_FREQUENCY_HZ);
  // Interpolating the beep rate, not the period, keeps small changes audible in weak lift.
  const periodMs = 1 / interpolate(1 / BASE_PERIOD_MS, 1 / FULL_CLIMB_PERIOD_MS);
  return { kind, frequencyHz, periodMs, beepDurationMs: periodMs * BEEP_DUTY_CYCLE };
}

/** Decides what the audio vario plays. */
export class VarioToneModel {
  private state: { kind: VarioTone['kind']; startMs: number; isAudible: boolean } | undefined;

  /** Call with every reading. Returns the tone to play, or undefined for silence. */
  updateTone(reading: ToneInput | undefined, options: VarioToneOptions): VarioTone | undefined {
    if (reading?.varioMps === undefined || !options.isAirborne) {
      this.state = undefined;
      return undefined;
    }
    const kind = this.selectKind(reading.varioMps, options.sinkAlarmMps);
    if (!kind) {
      this.state = undefined;
      return undefined;
    }
    if (this.state?.kind !== kind) {
      this.state = { kind, startMs: reading.timeMs, isAudible: false };
    }
    const onsetDelayMs = reading.source === 'gps' ? GPS_ONSET_DELAY_MS : PRESSURE_ONSET_DELAY_MS;
    this.state.isAudible ||= reading.timeMs - this.state.startMs >= onsetDelayMs;
    return this.state.isAudible ? createTone(kind, reading.varioMps) : undefined;
  }

  private selectKind(varioMps: number, sinkAlarmMps = -Infinity): VarioTone['kind'] | undefined {
    const audibleKind = this.state?.isAudible ? this.state.kind : undefined;
    if (varioMps > (audibleKind === 'climb' ? CLIMB_OFF_MPS : CLIMB_ON_MPS)) {
      return 'climb';
    }
    const sinkThresholdMps = sinkAlarmMps + (audibleKind === 'sink' ? SINK_HYSTERESIS_MPS : 0);
    return varioMps < sinkThresholdMps ? 'sink' : undefined;
  }
}
