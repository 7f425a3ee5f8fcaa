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
