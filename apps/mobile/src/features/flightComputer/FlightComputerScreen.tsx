import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { ScreenHeader } from '../../navigation/screenOptions';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/EmptyState';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { RecordedSegment } from '../recording/recordedFlights';
import { useRecording } from '../recording/useRecording';
import { useSaveRecording } from '../recording/useSaveRecording';
import { FlightComputer } from './FlightComputer';
import { LocationExplanation } from './LocationExplanation';
import { useStartRecording } from './useStartRecording';

export function FlightComputerScreen(): ReactNode {
  const navigation = useNavigation();
  const recording = useRecording();
  const start = useStartRecording();
  const isFocused = useIsFocused();
  const [segments, setSegments] = useState<RecordedSegment[]>();
  const save = useSaveRecording(setSegments, navigation.goBack);
  // Another screen, such as the SOS, may have opened while a long flight was being analysed.
  useEffect(() => {
    if (segments && isFocused) {
      navigation.dispatch(StackActions.replace('SaveFlight', { segments }));
    }
  }, [isFocused, navigation, segments]);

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
