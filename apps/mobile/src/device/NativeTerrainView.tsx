import type { ReactElement } from 'react';

import TerrainPage from '../features/replay/dom/TerrainPage';
import type { TerrainViewProps } from '../services/terrainView';

export function NativeTerrainView(props: TerrainViewProps): ReactElement {
  return (
    <TerrainPage
      {...props}
      dom={{ style: { flex: 1 }, scrollEnabled: false, contentInsetAdjustmentBehavior: 'never' }}
    />
  );
}
