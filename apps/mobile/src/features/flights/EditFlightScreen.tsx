import { DEFAULT_FLIGHT_DETAILS } from '@flight-logger/contract';
import { getTakeoffPosition } from '@flight-logger/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { FormFooter } from '../../ui/FormFooter';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { EditManualFlight } from '../logbook/EditManualFlight';
import {
  FlightDetailsFields,
  getChangedDetails,
  useFlightDetailsForm,
  type FlightDetails,
} from './FlightDetailsFields';

export function EditFlightScreen({ route }: StaticScreenProps<{ flightId: string }>): ReactNode {
  const { flightId } = route.params;
  const flight = useAccount().data.flights.get(flightId);
  if (flight?.source === 'manual') {
    return <EditManualFlight flight={flight} />;
  }
  return <EditTrackedFlight flightId={flightId} />;
}

function EditTrackedFlight({ flightId }: { flightId: string }): ReactNode {
  const { flights } = useAccount().data;
  const navigation = useNavigation();
  const [flight] = useState(() => flights.get(flightId));
  const initialValues: FlightDetails = flight ?? DEFAULT_FLIGHT_DETAILS;
  const form = useFlightDetailsForm(initialValues);
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const save = useAction(
    form.handleSubmit((values) => {
      flights.update(flightId, getChangedDetails(initialValues, values));
      disableDiscardGuard();
      navigation.goBack();
    }),
  );

  return (
    <>
      <Screen>
        <FlightDetailsFields form={form} takeoff={flight && getTakeoffPosition(flight)} />
      </Screen>
      <FormFooter>
        <ErrorNotice error={save.error} />
        <Button label="Save" onPress={save.run} />
      </FormFooter>
    </>
  );
}
