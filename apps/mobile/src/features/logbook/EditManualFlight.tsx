import type { Flight } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { getChangedFields } from '../../sync/getChangedFields';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import {
  FlightDetailsFields,
  getChangedDetails,
  type FlightDetails,
} from '../flights/FlightDetailsFields';
import { useFormat } from '../profile/useFormat';
import { ManualEntryFields } from './ManualEntryFields';
import {
  getManualEntryChanges,
  getManualEntryValues,
  updateManualFlight,
  type ManualEntry,
} from './manualFlight';
import { useManualFlightForm } from './useManualFlightForm';

/** The content of the Edit flight sheet for a flight that has no track. */
export function EditManualFlight({ flight }: { flight: Flight }): ReactNode {
  const { data } = useAccount();
  const navigation = useNavigation();
  const { units } = useFormat();
  const [initialFlight] = useState(flight);
  const initialValues = getManualEntryValues(initialFlight, units);
  const form = useManualFlightForm(initialValues, initialFlight, initialFlight);

  function saveChanges(entry: ManualEntry, details: FlightDetails): void {
    updateManualFlight(data, flight.id, {
      ...getChangedDetails(initialFlight, details),
      ...getManualEntryChanges(entry, getChangedFields(initialValues, form.entryForm.getValues())),
    });
    form.disableDiscardGuard();
    navigation.goBack();
  }
  const save = useAction(() => form.submitForm(saveChanges));

  return (
    <Screen>
      <ManualEntryFields control={form.entryForm.control} />
      <FlightDetailsFields form={form.detailsForm} />
      <ErrorNotice error={save.error} />
      <Button label="Save" onPress={save.run} />
    </Screen>
  );
}
