import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { FlightEvidence } from './flightEvidence';
import { LandingDetector } from './landingDetector';
import { TakeoffDetector } from './takeoffDetector';
import type { TrackPoint } from './trackPoint';
import { createStep } from './trackStep';

/** The latest segment. takeoff and landing are backdated to the fixes at which they happened. */
export type FlightState =
  | { status: 'ground' }
  | { status: 'flying'; takeoff: TrackPoint }
  | { status: 'landed'; takeoff: TrackPoint; landing: TrackPoint };

// IGC positions lie on a 1.9 m grid, which adds up to 7 km/h to a one-second step.
const MIN_FLIGHT_STEP_MS = 3 * SECOND_MS;
// Nobody relaunches this soon after touching down, so the wing was hovering in the wind.
const MIN_GROUND_TIME_MS = 2 * MINUTE_MS;
// A gap in the fixes is not a landing, unless it is as long as a night.
const MAX_GAP_IN_FLIGHT_MS = 6 * HOUR_MS;

/** Detects takeoffs and landings in a filtered stream, at constant cost and memory per fix. */
export class FlightDetector {
  private currentState: FlightState = { status: 'ground' };
  private takeoffDetector = new TakeoffDetector();
  private landingDetector = new LandingDetector();
  private evidence = new FlightEvidence();
  private stepStart?: TrackPoint;

  /** The same object until the next takeoff or landing. */
  get state(): FlightState {
    return this.currentState;
  }

  /** Whether the latest segment so far looks like a flight rather than a hike or a drive. */
  get hasFlightEvidence(): boolean {
    return this.evidence.isSufficient;
  }

  /** Adds the next fix in time order and returns the resulting state. */
  addPoint(point: TrackPoint): FlightState {
    const { currentState, stepStart } = this;
    if (!stepStart) {
      this.stepStart = point;
    } else if (currentState.status !== 'flying') {
      this.stepStart = point;
      this.addGroundStep(stepStart, point);
    } else if (point.timeMs - stepStart.timeMs >= MIN_FLIGHT_STEP_MS) {
      this.stepStart = point;
      this.addFlightStep(stepStart, point, currentState.takeoff);
    }
    return this.currentState;
  }

  /** Call it after the last fix. Returns a landing that the end of the track left unconfirmed. */
  findFinalLanding(): TrackPoint | undefined {
    return this.state.status === 'flying' ? this.landingDetector.findFinalTouchdown() : undefined;
  }

  private addGroundStep(from: TrackPoint, to: TrackPoint): void {
    const takeoff = this.takeoffDetector.addStep(createStep(from, to));
    if (!takeoff) {
      return;
    }
    const { state } = this;
    this.landingDetector = new LandingDetector();
    if (state.status === 'landed' && takeoff.timeMs - state.landing.timeMs < MIN_GROUND_TIME_MS) {
      this.currentState = { status: 'flying', takeoff: state.takeoff };
    } else {
      this.currentState = { status: 'flying', takeoff };
      this.evidence = new FlightEvidence();
    }
  }

  private addFlightStep(from: TrackPoint, to: TrackPoint, takeoff: TrackPoint): void {
    const step = createStep(from, to);
    const landing =
      step.durationMs > MAX_GAP_IN_FLIGHT_MS ? from : this.landingDetector.addStep(step);
    this.evidence.addStep(step);
    if (landing) {
      this.currentState = { status: 'landed', takeoff, landing };
      this.takeoffDetector = new TakeoffDetector();
    }
  }
}
