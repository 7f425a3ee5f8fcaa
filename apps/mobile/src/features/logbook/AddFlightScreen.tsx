import { DEFAULT_FLIGHT_DETAILS } from '@flight-logger/contract';
import { formatLocalTime, getLocalDate } from '@flight-logger/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAccount, useServices } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatCount';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useToday } from '../../ui/useToday';
import { NewAchievements } from '../badges/NewAchievements';
import { getLastUsedEquipment } from '../equipment/equipment';
import { FlightDetailsFields, type FlightDetails } from '../flights/FlightDetailsFields';
import { ManualEntryFields } from './ManualEntryFields';
import { addManualFlight, type ManualEntry } from './manualFlight';
import { useManualFlightForm } from './useManualFlightForm';

const EMPTY_FIGURES = { hours: '', minutes: '', distance: '' };

export function AddFlightScreen(): ReactNode {
  const { data } = useAccount();
  const services = useServices();
  const navigation = useNavigation();
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const [defaultDetails] = useState(() => ({
    ...DEFAULT_FLIGHT_DETAILS,
    ...getLastUsedEquipment(data),
    visibility: data.settings.get().defaultVisibility,
  }));
  const form = useManualFlightForm(
    { ...EMPTY_FIGURES, date: useToday(), time: '12:00' },
    defaultDetails,
  );
  const save = useAction(form.submitForm);

  function saveAndOpenFlight(entry: ManualEntry, details: FlightDetails): void {
    const { id } = addManualFlight(services, data, { ...details, ...entry });
    form.disableDiscardGuard();
    navigation.dispatch(
      StackActions.replace('FlightDetail', { flightId: id, savedFlightIds: [id] }),
    );
  }

  /** The next flight starts at this one's landing, from the same site with the same equipment. */
  function saveAndResetForm(entry: ManualEntry, details: FlightDetails): void {
    const { id } = addManualFlight(services, data, { ...details, ...entry });
    const endMs = Date.parse(entry.endAt);
    form.entryForm.reset({
      ...EMPTY_FIGURES,
      date: getLocalDate(endMs, entry.utcOffsetMinutes),
      time: formatLocalTime(endMs, entry.utcOffsetMinutes),
    });
    form.detailsForm.reset({ ...details, notes: '' });
    setSavedIds([...savedIds, id]);
  }

  // The key scrolls back to the top after each save.
  return (
    <Screen key={savedIds.length}>
      {savedIds.length > 0 && (
        <>
          <Notice tone="success" message={`${formatCount(savedIds.length, 'flight')} saved.`} />
          <NewAchievements flightIds={savedIds.slice(-1)} />
        </>
      )}
      <ManualEntryFields control={form.entryForm.control} />
      <FlightDetailsFields form={form.detailsForm} />
      <ErrorNotice error={save.error} />
      <Button label="Save" onPress={() => save.run(saveAndOpenFlight)} />
      <Button
        label="Save and add another"
        variant="secondary"
        onPress={() => save.run(saveAndResetForm)}
      />
    </Screen>
  );
}
