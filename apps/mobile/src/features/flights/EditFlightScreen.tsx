import { DEFAULT_FLIGHT_DETAILS } from '@flight-logger/contract';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { getChangedFields } from '../../sync/getChangedFields';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import {
  FlightDetailsFields,
  useFlightDetailsForm,
  type FlightDetails,
} from './FlightDetailsFields';

export function EditFlightScreen({ route }: StaticScreenProps<{ flightId: string }>): ReactNode {
  const { flightId } = route.params;
  const { flights } = useAccount().data;
  const navigation = useNavigation();
  const [initialValues] = useState<FlightDetails>(
    () => flights.get(flightId) ?? DEFAULT_FLIGHT_DETAILS,
  );
  const form = useFlightDetailsForm(initialValues);
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const save = useAction(
    form.handleSubmit((values) => {
      flights.update(flightId, getChangedFields(initialValues, values));
      disableDiscardGuard();
      navigation.goBack();
    }),
  );

  return (
    <Screen>
      <FlightDetailsFields form={form} />
      <ErrorNotice error={save.error} />
      <Button label="Save" onPress={save.run} />
    </Screen>
  );
}
