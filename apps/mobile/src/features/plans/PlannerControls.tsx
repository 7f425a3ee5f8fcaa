import { TASK_TYPES, type OptimisedRoute } from '@flight-logger/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { useToday } from '../../ui/useToday';
import { LABEL_BY_TASK_TYPE } from './labels';
import { RaceTimeFields } from './RaceTimeFields';
import {
  canAddTurnpoint,
  getTaskErrorMessage,
  isCompetitionTask,
  reorderTurnpoint,
} from './taskEdits';
import { TurnpointList } from './TurnpointList';
import type { TaskHistory } from './useTaskHistory';

const TYPE_OPTIONS = TASK_TYPES.map((value) => ({ value, label: LABEL_BY_TASK_TYPE[value] }));

interface PlannerControlsProps {
  history: TaskHistory;
  route: OptimisedRoute;
  planDate: string | null;
  onSelect(index: number): void;
  onAddSite(): void;
  onPublish(): void;
  onSave(): void;
}

export function PlannerControls(props: PlannerControlsProps): ReactNode {
  const { task, setTask } = props.history;
  const today = useToday();
  const errorMessage = getTaskErrorMessage(task);
  const isInvalid = errorMessage !== undefined;
  return (
    <>
      {isCompetitionTask(task) ? (
        <RaceTimeFields
          task={task}
          date={props.planDate ?? today}
          onChange={(race) => setTask({ ...task, race }, 'race-times')}
        />
      ) : (
        <SegmentedControl
          label="Task type"
          options={TYPE_OPTIONS}
          value={task.type}
          onChange={(type) => setTask({ ...task, type })}
        />
      )}
      <TurnpointList
        turnpoints={task.turnpoints}
        route={props.route}
        onSelect={props.onSelect}
        onReorder={(fromIndex, toIndex) => setTask(reorderTurnpoint(task, fromIndex, toIndex))}
        footer={
          canAddTurnpoint(task) && (
            <Button
              label="Choose from takeoffs"
              variant="plain"
              icon={MapPinPlus}
              onPress={props.onAddSite}
            />
          )
        }
      />
      {isInvalid && <Caption role="alert">{errorMessage}</Caption>}
      <Row gap="s">
        <Button
          label="Publish route"
          variant="secondary"
          isFlexible
          isDisabled={isInvalid}
          onPress={props.onPublish}
        />
        <Button label="Save plan" isFlexible isDisabled={isInvalid} onPress={props.onSave} />
      </Row>
    </>
  );
}
