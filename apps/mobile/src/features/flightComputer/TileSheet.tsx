import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { useTheme } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { TILE_DEFINITIONS, type Slot } from './tiles';
import { useAutoClose } from './useAutoClose';

/** Lets the pilot choose what slot shows. */
export function TileSheet({ slot, onClose }: { slot: Slot; onClose(): void }): ReactNode {
  const { colors } = useTheme();
  const { preferences } = useRuntime().recorder;
  const saveLayout = useAction((tileIdBySlot: Record<string, string>) => {
    preferences.setState({ tileIdBySlot });
    onClose();
  });
  useAutoClose(onClose);
  return (
    <Sheet title="Show in this tile" closeLabel="Cancel" onClose={onClose}>
      <ErrorNotice error={saveLayout.error} />
      <Screen>
        <RowGroup>
          {Object.entries(TILE_DEFINITIONS).map(([tileId, { label, description }]) => (
            <ListRow
              key={tileId}
              title={label}
              subtitle={description}
              trailing={
                tileId === slot.tileId && (
                  <Check aria-label="Selected" size={20} color={colors.accent} />
                )
              }
              onPress={() =>
                saveLayout.run({ ...preferences.getState().tileIdBySlot, [slot.id]: tileId })
              }
            />
          ))}
        </RowGroup>
        <Button label="Reset all tiles" variant="plain" onPress={() => saveLayout.run({})} />
      </Screen>
    </Sheet>
  );
}
