import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenHeader } from '../../navigation/screenOptions';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/EmptyState';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useRecording } from '../recording/useRecording';
import { useSaveRecording } from '../recording/useSaveRecording';
import { FlightComputer } from './FlightComputer';
import { LocationExplanation } from './LocationExplanation';
import { useStartRecording } from './useStartRecording';

export function FlightComputerScreen(): ReactNode {
  const navigation = useNavigation();
  const recording = useRecording();
  const start = useStartRecording();
  const save = useSaveRecording((segments) => {
    // The pilot may have left while a long flight was being analysed.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('SaveFlight', { segments }));
    }
  }, navigation.goBack);

  if (recording) {
    return (
      <>
        <ScreenHeader headerShown={false} />
        <FlightComputer
          recording={recording}
          stopError={save.error}
          onStop={() => save.run(recording.id)}
        />
      </>
    );
  }
  return (
    <Screen>
      <ScreenHeader headerShown />
      {save.isPending && <LoadingState label="Saving your flight" />}
      <ErrorNotice error={save.error ?? start.error} />
      {Boolean(save.error) && (
        <Notice message="The recording is kept. Free some storage, then save it from Home." />
      )}
      {start.accessProblem && <LocationExplanation access={start.accessProblem} />}
      {Boolean(start.accessProblem ?? start.error) && (
        <Button label="Try again" variant="plain" onPress={start.run} />
      )}
    </Screen>
  );
}
