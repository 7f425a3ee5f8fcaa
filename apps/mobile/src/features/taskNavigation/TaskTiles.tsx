import {
  createQuantity,
  formatElapsedTime,
  getCompassPoint,
  type FormattedQuantity,
} from '@flight-logger/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INSTRUMENT_COLORS } from '../../ui/theme';
import type { FlightReadings } from '../flightComputer/flightReadings';
import { InstrumentText } from '../flightComputer/InstrumentText';
import { Tile, TileRow } from '../flightComputer/Tile';
import { useFormat, type Format } from '../profile/useFormat';
import { useLoadedTask } from './hooks';
import { getTimeUntilGateMs, getTurnpointLabel } from './taskReadings';

// Close to an edge, a tenth of a kilometre is too coarse to turn by.
const SHORT_DISTANCE_M = 1000;

function formatEdgeDistance(distanceM: number | undefined, format: Format): FormattedQuantity {
  const isShort = distanceM !== undefined && distanceM < SHORT_DISTANCE_M;
  return isShort ? format.altitude(distanceM) : format.distance(distanceM);
}

/** Up is the direction of flight. At a standstill it is north, and the compass point is named. */
function BearingArrow({
  bearingDeg,
  headingDeg,
}: {
  bearingDeg: number;
  headingDeg?: number;
}): ReactNode {
  return (
    <>
      <View style={{ transform: [{ rotate: `${Math.round(bearingDeg - (headingDeg ?? 0))}deg` }] }}>
        <ArrowUp size={32} strokeWidth={3.5} color={INSTRUMENT_COLORS.task} />
      </View>
      {headingDeg === undefined && (
        <InstrumentText color="task">{getCompassPoint(bearingDeg)}</InstrumentText>
      )}
    </>
  );
}

/** The flight computer's task row, and a countdown row until the start gate. */
export function TaskTiles({ readings }: { readings: FlightReadings }): ReactNode {
  const format = useFormat();
  const loadedTask = useLoadedTask();
  if (!loadedTask) {
    return null;
  }
  const turnpointLabel = getTurnpointLabel(loadedTask.task, loadedTask.progress.nextIndex);
  if (turnpointLabel === undefined) {
    return (
      <TileRow>
        <Tile label="Task" quantity={createQuantity('Complete', '')} tone="success" />
      </TileRow>
    );
  }
  const guidance = readings.position && loadedTask.guidance;
  const timeUntilGateMs = getTimeUntilGateMs(loadedTask, readings.nowMs);
  return (
    <>
      <TileRow>
        <View style={styles.wideTile}>
          <Tile
            label={`${guidance?.isInsideCylinder ? 'Exit' : 'Next'}: ${turnpointLabel}`}
            quantity={formatEdgeDistance(guidance?.distanceToEdgeM, format)}
            icon={
              guidance && (
                <BearingArrow
                  bearingDeg={guidance.bearingDeg}
                  headingDeg={readings.motion?.headingDeg}
                />
              )
            }
          />
        </View>
        <Tile label="Remaining" quantity={format.distance(guidance?.remainingDistanceM)} />
      </TileRow>
      {timeUntilGateMs !== undefined && (
        <TileRow>
          <Tile
            label={
              loadedTask.guidance?.isStartOpen ? 'Start is open · next gate in' : 'Start opens in'
            }
            quantity={createQuantity(formatElapsedTime(timeUntilGateMs), '')}
          />
        </TileRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideTile: { flex: 1.8 },
});
