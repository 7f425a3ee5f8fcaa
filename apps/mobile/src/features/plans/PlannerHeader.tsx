import { PLANNER_LIMITS, type Task } from '@flight-logger/core';
import QrCode from 'lucide-react-native/icons/qr-code';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { HeaderTitle } from '../../navigation/HeaderTitle';
import { ScreenHeader } from '../../navigation/screenOptions';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { canAddTurnpoint, isCompetitionTask } from './taskEdits';
import type { TaskHistory } from './useTaskHistory';

function getMapHint(task: Task, selectedIndex: number | undefined): string {
  if (selectedIndex !== undefined) {
    return 'Tap the map to move it';
  }
  if (isCompetitionTask(task)) {
    return 'Check before saving';
  }
  return canAddTurnpoint(task)
    ? 'Tap to add a turnpoint'
    : `Limit: ${PLANNER_LIMITS.maxTurnpointCount} turnpoints`;
}

interface PlannerHeaderProps {
  title: string;
  history: TaskHistory;
  selectedIndex?: number;
  onUndo(): void;
  onImport(): void;
}

export function PlannerHeader(props: PlannerHeaderProps): ReactNode {
  const { title, history, selectedIndex, onUndo, onImport } = props;
  return (
    <ScreenHeader
      headerTitle={() => (
        <HeaderTitle title={title} subtitle={getMapHint(history.task, selectedIndex)} />
      )}
      headerRight={() => (
        <Row gap="none">
          <IconButton
            icon={Undo}
            accessibilityLabel="Undo"
            isDisabled={!history.canUndo}
            onPress={onUndo}
          />
          <IconButton icon={QrCode} accessibilityLabel="Import a task" onPress={onImport} />
        </Row>
      )}
    />
  );
}
