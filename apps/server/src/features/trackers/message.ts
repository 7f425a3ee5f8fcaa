import { latLonSchema, liveFixSchema, type LiveFix } from '@flight-logger/contract';

/** What a device states about its pilot. `normal` states that there is no emergency or request. */
export type TrackerStatus = 'normal' | 'ok' | 'need_lift' | 'emergency' | 'emergency_cancelled';

export type TrackerPosition = Omit<LiveFix, 't'>;

/** The one form in which every protocol enters the pipeline. */
export interface TrackerMessage {
  timeMs: number;
  /** Null if the device had no GPS fix. */
  position: TrackerPosition | null;
  /** Undefined if the message does not state one. */
  status?: TrackerStatus;
  /** True if the device states that its pilot is on the ground. */
  isOnGround?: boolean;
}

const positionSchema = latLonSchema
  .extend({
    altM: liveFixSchema.shape.altM.catch(null),
    speedKmh: liveFixSchema.shape.speedKmh.catch(null),
  })
  // Receivers report 0° N 0° E before their first fix.
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0);

/** Returns null for impossible coordinates. An impossible altitude or speed becomes unknown. */
export function parsePosition(values: Partial<TrackerPosition>): TrackerPosition | null {
  return positionSchema.safeParse(values).data ?? null;
}
