import type { LatLon } from '../geo';
import { Altimeter, type AltimeterReading } from './altimeter';
import { getSentenceAltitudeM, type VarioSentence } from './bluetooth/varioSentence';
import { CirclingDetector } from './circlingDetector';
import { GlideRatioEstimator } from './glideRatio';
import { GroundVelocityEstimator } from './groundVelocity';
import { getPressureAltitudeM } from './pressureAltitude';
import { ThermalAssistant, type ThermalReading } from './thermalAssistant';
import { WindEstimator, type WindReading } from './windEstimator';

export interface MotionReading {
  groundSpeedKmh: number;
  /** The true course over the ground; undefined when nearly stationary. */
  headingDeg: number | undefined;
  /** Clockwise is positive. */
  turnRateDegPerS: number;
  isCircling: boolean;
  /** Undefined while circling, climbing or flying level. */
  glideRatio: number | undefined;
}

/**
 * Connects the estimators for one recording. Every timeMs and nowMs must be on the clock of the
 * fixes. A reading is undefined while its samples are missing or stale.
 */
export class FlightInstruments {
  private readonly altimeter = new Altimeter();
  private readonly velocityEstimator = new GroundVelocityEstimator();
  private readonly circlingDetector = new CirclingDetector();
  private readonly windEstimator = new WindEstimator();
  private readonly glideRatioEstimator = new GlideRatioEstimator();
  private readonly thermalAssistant = new ThermalAssistant();

  /** Takes a fix that has passed the accuracy and jump filters. A 2D fix has no gpsAltM. */
  addFix(fix: LatLon & { timeMs: number; gpsAltM?: number }): void {
    const { timeMs, lat, lon, gpsAltM } = fix;
    if (gpsAltM !== undefined) {
      this.altimeter.addSample('gps', { timeMs, altitudeM: gpsAltM });
    }
    const velocity = this.velocityEstimator.addFix(fix);
    if (!velocity) {
      return;
    }
    this.circlingDetector.addVelocity(velocity);
    const { circlingRange } = this.circlingDetector;
    this.windEstimator.addVelocity(velocity, circlingRange);

    const { altitudeM, varioMps } = this.altimeter.getReading(timeMs) ?? {};
    if (altitudeM !== undefined && varioMps !== undefined) {
      const sample = { timeMs, lat, lon, altitudeM, varioMps };
      this.glideRatioEstimator.addSample(sample, circlingRange);
      this.thermalAssistant.addSample(sample, circlingRange);
    }
  }

  addBarometerPressure(timeMs: number, pressurePa: number): void {
    this.altimeter.addSample('barometer', { timeMs, altitudeM: getPressureAltitudeM(pressurePa) });
  }

  addVarioSentence(timeMs: number, sentence: VarioSentence): void {
    const altitudeM = getSentenceAltitudeM(sentence);
    if (altitudeM !== undefined) {
      this.altimeter.addSample('bluetooth', { timeMs, altitudeM });
    }
  }

  getAltimeterReading(nowMs: number): AltimeterReading | undefined {
    return this.altimeter.getReading(nowMs);
  }

  getMotionReading(nowMs: number): MotionReading | undefined {
    const motion = this.velocityEstimator.getReading(nowMs);
    if (!motion) {
      return undefined;
    }
    const { circlingRange, turnRateDegPerS } = this.circlingDetector;
    const isCircling = circlingRange !== undefined;
    const glideRatio = isCircling ? undefined : this.glideRatioEstimator.getReading(nowMs);
    return { ...motion, turnRateDegPerS, isCircling, glideRatio };
  }

  getWindReading(nowMs: number): WindReading | undefined {
    return this.windEstimator.getReading(nowMs);
  }

  getThermalReading(nowMs: number): ThermalReading | undefined {
    return this.thermalAssistant.getReading(nowMs, this.getWindReading(nowMs));
  }
}
