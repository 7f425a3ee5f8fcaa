import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactNode } from 'react';

import { useAccount, useRuntime } from '../../RuntimeContext';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { COVERAGE_PROBLEMS, formatAirspaceSource } from '../airspace/labels';
import { usePathRegion } from '../airspace/useAirspaceRegion';
import type { OfflineArea } from './areaData';
import { getAreaOutline } from './areaOutline';
import { useAreaProgress } from './hooks';

function AreaCoverage({ area }: { area: OfflineArea }): ReactNode {
  const outline = useMemo(() => getAreaOutline(area.bounds), [area.bounds]);
  const { region, coverage } = usePathRegion(outline);
  const problem = COVERAGE_PROBLEMS[coverage];
  return (
    <Column gap="none">
      {region.sources.length > 0 && (
        <Caption>Airspace: {region.sources.map(formatAirspaceSource).join('; ')}</Caption>
      )}
      {problem !== undefined && <Caption color="warning">{problem}</Caption>}
      {area.content?.hasTerrainGaps && (
        <Caption color="warning">No terrain data for some or all of this area</Caption>
      )}
    </Column>
  );
}

export function AreaCard({ area }: { area: OfflineArea }): ReactNode {
  const { offlineAreas } = useRuntime();
  const account = useAccount();
  const confirm = useConfirm();
  const { isRunning, fraction, error, statusLabel } = useAreaProgress(area);
  const pause = useAction(() => offlineAreas.pauseDownload(area));
  const resume = useAction(() => offlineAreas.resumeDownload(account, area));
  const deleteArea = useAction(async () => {
    const message = 'Its map and ground altitude will need a signal again.';
    if (await confirm({ title: `Delete ${area.name}?`, message, confirmLabel: 'Delete' })) {
      await offlineAreas.deleteArea(area);
    }
  });
  const buttonLabel = isRunning ? 'Pause' : 'Resume';
  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {area.name}
          </Text>
          <Caption>{statusLabel}</Caption>
        </Column>
        <IconButton
          icon={Trash}
          color="danger"
          accessibilityLabel={`Delete ${area.name}`}
          onPress={deleteArea.run}
        />
      </Row>
      {area.content ? (
        <AreaCoverage area={area} />
      ) : (
        <>
          <ProgressBar progress={fraction} accessibilityLabel={`Download of ${area.name}`} />
          <Button
            label={buttonLabel}
            accessibilityLabel={`${buttonLabel} ${area.name}`}
            variant="secondary"
            isDisabled={deleteArea.isPending}
            onPress={isRunning ? pause.run : resume.run}
          />
        </>
      )}
      <ErrorNotice error={deleteArea.error ?? pause.error ?? resume.error ?? error} />
    </Card>
  );
}
