import type { ReactNode } from 'react';

import { useFormat } from '../profile/useFormat';
import type { FlightReadings } from './flightReadings';
import { Tile, TileRow } from './Tile';
import { TILE_DEFINITIONS, type TileDefinition, type TileId } from './tileDefinitions';

interface InstrumentRowProps {
  tileIds: TileId[];
  readings: FlightReadings;
  weight?: number;
}

export function InstrumentRow({ tileIds, readings, weight }: InstrumentRowProps): ReactNode {
  const format = useFormat();
  return (
    <TileRow weight={weight}>
      {tileIds.map((tileId, tileIndex) => {
        const definition: TileDefinition = TILE_DEFINITIONS[tileId];
        return (
          <Tile
            key={tileIndex}
            label={definition.label}
            quantity={definition.getQuantity(readings, format)}
            note={definition.getNote?.(readings)}
            tone={definition.getTone?.(readings)}
          />
        );
      })}
    </TileRow>
  );
}
