import { formatDuration } from '@flight-logger/core';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAutoClose } from '../flightComputer/useAutoClose';
import { PlanList } from '../plans/PlanList';
import { useRecording } from '../recording/useRecording';
import { FinalGlideWing } from './FinalGlideWing';
import { useLoadedTask, usePilotNavigation } from './hooks';
import { getTurnpointLabel } from './taskReadings';

/** Loads a plan, or steps through the loaded one. Each choice returns to the instruments. */
export function TaskSheet({ onClose }: { onClose(): void }): ReactNode {
  const pilotNavigation = usePilotNavigation();
  const loadedTask = useLoadedTask();
  const recording = useRecording();
  useAutoClose(onClose);

  function runAndClose(action: () => void): void {
    action();
    onClose();
  }

  if (!loadedTask) {
    return (
      <Sheet title="Load a plan" closeLabel="Cancel" onClose={onClose}>
        <PlanList onSelect={(planId) => runAndClose(() => pilotNavigation.loadPlan(planId))} />
      </Sheet>
    );
  }
  const turnpointLabel = getTurnpointLabel(loadedTask.task, loadedTask.progress.nextIndex);
  const timeUntilDeadlineMs = loadedTask.guidance?.timeUntilDeadlineMs;
  return (
    <Sheet title="Task" onClose={onClose}>
      <Screen>
        <Text variant="figure">
          {turnpointLabel ? `Flying to ${turnpointLabel}` : 'Task complete'}
        </Text>
        {timeUntilDeadlineMs !== undefined && (
          <Text variant="heading">
            {timeUntilDeadlineMs > 0
              ? `Deadline in ${formatDuration(timeUntilDeadlineMs)}`
              : 'The deadline has passed'}
          </Text>
        )}
        <Button
          label="Next turnpoint"
          icon={SkipForward}
          isLarge
          isDisabled={turnpointLabel === undefined}
          onPress={() => runAndClose(() => pilotNavigation.selectNextTurnpoint())}
        />
        <Button
          label="Previous turnpoint"
          variant="secondary"
          icon={SkipBack}
          isLarge
          onPress={() => runAndClose(() => pilotNavigation.selectPreviousTurnpoint())}
        />
        <Button
          label="Unload plan"
          variant="plain"
          onPress={() => runAndClose(() => pilotNavigation.unloadPlan())}
        />
        {recording && <FinalGlideWing recording={recording} />}
      </Screen>
    </Sheet>
  );
}
