import { routes, type Competition, type CompetitionFields } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { UserFacingError } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount, useServices } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useToday } from '../../ui/useToday';
import { competitionFormSchema, getInitialValues } from './competitionForm';
import { CompetitionFormFields } from './CompetitionFormFields';

function hasOtherEntrants({ entryCount, ownEntry }: Competition): boolean {
  return entryCount > (ownEntry ? 1 : 0);
}

/** Edits a competition, or creates one if none is given. */
export function EditCompetitionScreen({
  route,
}: StaticScreenProps<{ competition?: Competition }>): ReactNode {
  const { competition } = route.params;
  const { api } = useAccount();
  const { crypto } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  // One id for every attempt, so that saving again after a lost response creates no second competition.
  const [id] = useState(() => competition?.id ?? crypto.createId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(competitionFormSchema),
    defaultValues: getInitialValues(competition, useToday()),
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function saveCompetition(body: CompetitionFields): Promise<void> {
    await api.request(routes.putCompetition, { params: { id }, body });
    disableDiscardGuard();
    navigation.goBack();
    if (!competition) {
      navigation.navigate('Competition', { competitionId: id });
    }
  }

  async function deleteCompetition(): Promise<void> {
    if (!(await confirm({ title: 'Delete this competition?', confirmLabel: 'Delete' }))) {
      return;
    }
    try {
      await api.request(routes.deleteCompetition, { params: { id } });
    } catch (error) {
      throw hasErrorCode(error, 'conflict')
        ? new UserFacingError('Another pilot has joined, so it can no longer be deleted.')
        : error;
    }
    disableDiscardGuard();
    navigation.dispatch(StackActions.popToTop());
  }

  const save = useAction(handleSubmit(saveCompetition));
  const deletion = useAction(deleteCompetition);
  return (
    <Screen>
      {competition && <ScreenHeader title="Edit competition" />}
      <CompetitionFormFields control={control} />
      {Object.keys(formState.errors).length > 0 && (
        <Notice tone="danger" message="Check the fields marked in red." />
      )}
      <ErrorNotice error={save.error ?? deletion.error} />
      <Button
        label={competition ? 'Save' : 'Create'}
        isPending={save.isPending}
        onPress={save.run}
      />
      {competition && !hasOtherEntrants(competition) && (
        <Button
          label="Delete competition"
          variant="danger"
          isPending={deletion.isPending}
          onPress={deletion.run}
        />
      )}
    </Screen>
  );
}
