import { TASK_LIMITS } from '@flight-logger/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button, IconButton } from '../../ui/Button';
import { TextField } from '../../ui/Field';
import { Column, Row } from '../../ui/Stack';
import { RadiusField } from './RadiusField';
import { removeTurnpoint, reorderTurnpoint, updateTurnpoint } from './taskEdits';
import type { TaskHistory } from './useTaskHistory';

interface TurnpointEditorProps {
  history: TaskHistory;
  index: number;
  /** Called with undefined to close the editor. */
  onSelect(index: number | undefined): void;
}

/** Edits one turnpoint below the map, where each change shows at once. */
export function TurnpointEditor({ history, index, onSelect }: TurnpointEditorProps): ReactNode {
  const { task, setTask } = history;
  const turnpoint = task.turnpoints[index];

  function changeOrder(toIndex: number): void {
    setTask(reorderTurnpoint(task, index, toIndex));
    onSelect(toIndex);
  }

  function removeSelected(): void {
    setTask(removeTurnpoint(task, index));
    onSelect(undefined);
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column>
          <RadiusField
            key={index}
            radiusM={turnpoint.radiusM}
            onChange={(radiusM) =>
              setTask(updateTurnpoint(task, index, { radiusM }), `radius-${index}`)
            }
          />
          <TextField
            label={`Turnpoint ${index + 1} name`}
            value={turnpoint.name}
            maxLength={TASK_LIMITS.maxNameLength}
            selectTextOnFocus
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(name) =>
              setTask(updateTurnpoint(task, index, { name }), `name-${index}`)
            }
          />
        </Column>
      </ScrollView>
      <Row gap="s">
        <IconButton
          icon={Trash}
          color="danger"
          accessibilityLabel="Remove turnpoint"
          onPress={removeSelected}
        />
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Fly it earlier"
          isDisabled={index === 0}
          onPress={() => changeOrder(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          accessibilityLabel="Fly it later"
          isDisabled={index === task.turnpoints.length - 1}
          onPress={() => changeOrder(index + 1)}
        />
        <Button label="Done" isFlexible onPress={() => onSelect(undefined)} />
      </Row>
    </>
  );
}
