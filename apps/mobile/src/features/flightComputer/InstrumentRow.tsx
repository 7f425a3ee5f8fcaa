import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { useFormat } from '../profile/useFormat';
import { BearingArrow } from './BearingArrow';
import type { FlightReadings } from './flightReadings';
import { Tile, TileRow } from './Tile';
import { TileSheet } from './TileSheet';
import { getRowSlots, TILE_DEFINITIONS, type RowId, type Slot } from './tiles';

function SlotTile({ slot, readings }: { slot: Slot; readings: FlightReadings }): ReactNode {
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const definition = TILE_DEFINITIONS[slot.tileId];
  const bearingDeg = definition.getBearingDeg?.(readings);
  const headingDeg = readings.motion?.headingDeg;
  const hasArrow = bearingDeg !== undefined && headingDeg !== undefined;
  return (
    <>
      <Tile
        label={definition.label}
        quantity={definition.getQuantity(readings, format)}
        note={definition.getNote?.(readings)}
        tone={definition.getTone?.(readings)}
        icon={hasArrow && <BearingArrow angleDeg={bearingDeg - headingDeg} />}
        holdAction={{ label: 'Change tile', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <TileSheet slot={slot} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface SlotTilesProps {
  rowId: RowId;
  readings: FlightReadings;
}

/** The tiles that the pilot has chosen for a row. An arrow's up is the direction of flight. */
export function SlotTiles({ rowId, readings }: SlotTilesProps): ReactNode {
  const { tileIdBySlot } = useStore(useRuntime().recorder.preferences);
  return getRowSlots(rowId, tileIdBySlot).map((slot) => (
    <SlotTile key={slot.id} slot={slot} readings={readings} />
  ));
}

export function InstrumentRow({
  weight,
  ...props
}: SlotTilesProps & { weight?: number }): ReactNode {
  return (
    <TileRow weight={weight}>
      <SlotTiles {...props} />
    </TileRow>
  );
}
