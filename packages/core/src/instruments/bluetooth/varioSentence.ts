import { getPressureAltitudeM } from '../pressureAltitude';

/** The values in one line from a vario. A value that it does not report is undefined. */
export interface VarioSentence {
  pressurePa?: number;
  /** Above 1013.25 hPa. */
  pressureAltitudeM?: number;
  varioMps?: number;
  temperatureC?: number;
  batteryPercent?: number;
  batteryVolts?: number;
  trueAirspeedKmh?: number;
  /** From the vario's own GPS. */
  timeMs?: number;
  lat?: number;
  lon?: number;
  gpsAltM?: number;
  groundSpeedMps?: number;
  headingDeg?: number;
}

/** Uses the sentence's pressure, or else its pressure altitude, which has fewer digits. */
export function getSentenceAltitudeM(sentence: VarioSentence): number | undefined {
  const { pressurePa, pressureAltitudeM } = sentence;
  return pressurePa === undefined ? pressureAltitudeM : getPressureAltitudeM(pressurePa);
}
