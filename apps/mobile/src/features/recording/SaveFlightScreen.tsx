import { DEFAULT_FLIGHT_DETAILS } from '@flight-logger/contract';
import { getTakeoffPosition } from '@flight-logger/core';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAccount, useServices } from '../../RuntimeContext';
import { getChangedFields } from '../../sync/getChangedFields';
import { Button } from '../../ui/Button';
import { FormFooter } from '../../ui/FormFooter';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { OverdueReserveNotice } from '../equipment/OverdueReserveNotice';
import {
  FlightDetailsFields,
  useFlightDetailsForm,
  type FlightDetails,
} from '../flights/FlightDetailsFields';
import { PreviewFlightCard } from '../import/PreviewFlightCard';
import { LandingPrompt } from '../safety/LandingCard';
import { applySaveChoices } from './applySaveChoices';
import type { RecordedSegment } from './recordedFlights';

/** Completes flights that are already in the logbook as private, so closing it loses nothing. */
export function SaveFlightScreen({
  route,
}: StaticScreenProps<{ segments: RecordedSegment[] }>): ReactNode {
  const { segments } = route.params;
  const services = useServices();
  const account = useAccount();
  const { flights, settings } = account.data;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const savedIds = segments.flatMap(({ flightId }) => flightId ?? []);
  const [choices, setChoices] = useState(() =>
    segments.map((segment) => ({ ...segment, isSelected: segment.flightId !== undefined })),
  );
  const [savedDetails] = useState<FlightDetails>(
    () => flights.get(savedIds[0]) ?? DEFAULT_FLIGHT_DETAILS,
  );
  const form = useFlightDetailsForm({
    ...savedDetails,
    visibility: settings.get().defaultVisibility,
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (details) => {
      const changes = getChangedFields(savedDetails, details);
      const savedFlightIds = await applySaveChoices(services, account, choices, changes);
      disableDiscardGuard();
      navigation.dispatch(
        StackActions.replace('FlightDetail', { flightId: savedFlightIds[0], savedFlightIds }),
      );
    }),
  );
  const deleteRecording = useAction(async () => {
    const message = 'This cannot be undone.';
    if (await confirm({ title: 'Delete this recording?', message, confirmLabel: 'Delete' })) {
      savedIds.forEach((id) => flights.delete(id));
      disableDiscardGuard();
      navigation.goBack();
    }
  });

  function setSelected(choiceIndex: number, isSelected: boolean): void {
    setChoices(
      choices.map((choice, index) => (index === choiceIndex ? { ...choice, isSelected } : choice)),
    );
  }

  return (
    <>
      <Screen>
        <LandingPrompt />
        {!segments.some(({ isLikelyFlight }) => isLikelyFlight) && (
          <Notice tone="warning" message="No takeoff was detected. You can still keep the track." />
        )}
        {choices.map((choice, choiceIndex) => (
          <PreviewFlightCard
            key={choice.draft.startAt}
            flight={choice}
            hasSwitch={choices.length > 1}
            isSelected={choice.isSelected}
            onChange={(isSelected) => setSelected(choiceIndex, isSelected)}
          />
        ))}
        <OverdueReserveNotice />
        <FlightDetailsFields form={form} takeoff={getTakeoffPosition(segments[0].draft)} />
        <Caption>
          If you close this without saving, the flight stays in your logbook as private.
        </Caption>
        <Button label="Delete recording" variant="danger" onPress={deleteRecording.run} />
      </Screen>
      <FormFooter>
        <ErrorNotice error={save.error ?? deleteRecording.error} />
        <Button
          label="Save"
          isDisabled={!choices.some(({ isSelected }) => isSelected)}
          isPending={save.isPending}
          onPress={save.run}
        />
      </FormFooter>
    </>
  );
}
