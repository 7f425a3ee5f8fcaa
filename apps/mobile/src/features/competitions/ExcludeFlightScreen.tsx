import { exclusionFieldsSchema, routes } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';

type ExcludeFlightScreenProps = StaticScreenProps<{ competitionId: string; flightId: string }>;

export function ExcludeFlightScreen({ route }: ExcludeFlightScreenProps): ReactNode {
  const { competitionId, flightId } = route.params;
  const { api } = useAccount();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(exclusionFieldsSchema),
    defaultValues: { reason: '' },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const exclude = useAction(
    handleSubmit(async (body) => {
      await api.request(routes.excludeFlight, { params: { id: competitionId, flightId }, body });
      disableDiscardGuard();
      navigation.goBack();
    }),
  );
  return (
    <Screen>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="Only you and the pilot see this."
        multiline
        autoFocus
      />
      <ErrorNotice error={exclude.error} />
      <Button label="Exclude flight" isPending={exclude.isPending} onPress={exclude.run} />
    </Screen>
  );
}
