import { TASK_TYPES, type OptimisedRoute } from '@flight-logger/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { canAddTurnpoint, getTaskErrorMessage, reorderTurnpoint } from './taskEdits';
import { LABEL_BY_TASK_TYPE } from './labels';
import { TurnpointList } from './TurnpointList';
import type { TaskHistory } from './useTaskHistory';

const TYPE_OPTIONS = TASK_TYPES.map((value) => ({ value, label: LABEL_BY_TASK_TYPE[value] }));

interface PlannerControlsProps {
  history: TaskHistory;
  route: OptimisedRoute;
  onSelect(index: number): void;
  onAddSite(): void;
  onPublish(): void;
  onSave(): void;
}

export function PlannerControls(props: PlannerControlsProps): ReactNode {
  const { task, setTask } = props.history;
  const errorMessage = getTaskErrorMessage(task);
  const isInvalid = errorMessage !== undefined;
  return (
    <>
      <SegmentedControl
        label="Task type"
        options={TYPE_OPTIONS}
        value={task.type}
        onChange={(type) => setTask({ ...task, type })}
      />
      <TurnpointList
        turnpoints={task.turnpoints}
        route={props.route}
        onSelect={props.onSelect}
        onReorder={(fromIndex, toIndex) => setTask(reorderTurnpoint(task, fromIndex, toIndex))}
        footer={
          canAddTurnpoint(task) && (
            <Button
              label="Add a takeoff"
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
