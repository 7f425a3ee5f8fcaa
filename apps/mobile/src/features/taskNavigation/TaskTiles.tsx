import {
  createQuantity,
  formatElapsedTime,
  formatShortDistance,
  getCompassPoint,
  type FormattedQuantity,
} from '@flight-logger/core';
import type { ReactNode } from 'react';

import { BearingArrow } from '../flightComputer/BearingArrow';
import type { FlightReadings } from '../flightComputer/flightReadings';
import { SlotTiles } from '../flightComputer/InstrumentRow';
import { InstrumentText } from '../flightComputer/InstrumentText';
import { Tile, TileRow } from '../flightComputer/Tile';
import { useFormat, type Format } from '../profile/useFormat';
import type { LoadedTask } from './pilotNavigation';
import { getTimeUntilGateMs, getTurnpointLabel } from './taskReadings';

// Close to an edge, a tenth of a kilometre is too coarse to turn by.
const SHORT_DISTANCE_M = 1000;
const TURNPOINT_TILE_WEIGHT = 1.7;
const COUNTDOWN_TILE_WEIGHT = 1.2;

function formatEdgeDistance(distanceM: number | undefined, format: Format): FormattedQuantity {
  const isShort = distanceM !== undefined && distanceM < SHORT_DISTANCE_M;
  return isShort ? formatShortDistance(distanceM, format.units) : format.distance(distanceM);
}

interface TurnpointArrowProps {
  bearingDeg: number;
  headingDeg?: number;
}

/** Up is the direction of flight. At a standstill it is north, and the compass point is named. */
function TurnpointArrow({ bearingDeg, headingDeg }: TurnpointArrowProps): ReactNode {
  return (
    <>
      <BearingArrow angleDeg={bearingDeg - (headingDeg ?? 0)} size={30} color="task" />
      {headingDeg === undefined && (
        <InstrumentText color="task">{getCompassPoint(bearingDeg)}</InstrumentText>
      )}
    </>
  );
}

interface TaskTilesProps {
  loadedTask: LoadedTask;
  readings: FlightReadings;
  onHold(): void;
}

/** The next turnpoint, beside a countdown until the start gate and the pilot's tiles after it. */
export function TaskTiles({ loadedTask, readings, onHold }: TaskTilesProps): ReactNode {
  const format = useFormat();
  const { guidance, motion, nowMs } = readings;
  const holdAction = { label: 'Task', onPress: onHold };
  const turnpointLabel = getTurnpointLabel(loadedTask.task, loadedTask.progress.nextIndex);
  if (turnpointLabel === undefined) {
    return (
      <TileRow>
        <Tile
          label="Task"
          quantity={createQuantity('Complete', '')}
          tone="success"
          holdAction={holdAction}
        />
        <SlotTiles rowId="freeFlight" readings={readings} />
      </TileRow>
    );
  }
  const timeUntilGateMs = getTimeUntilGateMs(loadedTask, nowMs);
  return (
    <TileRow>
      <Tile
        label={`${guidance?.isInsideCylinder ? 'Exit' : 'Next'}: ${turnpointLabel}`}
        quantity={formatEdgeDistance(guidance?.distanceToEdgeM, format)}
        icon={
          guidance && (
            <TurnpointArrow bearingDeg={guidance.bearingDeg} headingDeg={motion?.headingDeg} />
          )
        }
        weight={TURNPOINT_TILE_WEIGHT}
        holdAction={holdAction}
      />
      {timeUntilGateMs === undefined ? (
        <SlotTiles rowId="task" readings={readings} />
      ) : (
        <>
          <Tile
            label="Remaining"
            quantity={format.distance(guidance?.remainingDistanceM)}
            holdAction={holdAction}
          />
          <Tile
            label={loadedTask.guidance?.isStartOpen ? 'Open · next gate' : 'Start opens in'}
            quantity={createQuantity(formatElapsedTime(timeUntilGateMs), '')}
            weight={COUNTDOWN_TILE_WEIGHT}
            holdAction={holdAction}
          />
        </>
      )}
    </TileRow>
  );
}
