import { routes, type EntryFlight } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { refreshCompetitions } from './queries';

interface ExclusionButtonProps {
  competitionId: string;
  entryFlight: EntryFlight;
}

/** The organiser's control under a counted or an excluded flight. */
export function ExclusionButton({
  competitionId,
  entryFlight: { flight, status },
}: ExclusionButtonProps): ReactNode {
  const account = useAccount();
  const { navigate } = useNavigation();
  const flightId = flight.id;
  const restore = useAction(async () => {
    await account.api.request(routes.deleteExclusion, { params: { id: competitionId, flightId } });
    await refreshCompetitions(account);
  });
  if (status !== 'counted' && status !== 'excluded') {
    return null;
  }
  return (
    <Column style={styles.container}>
      <ErrorNotice error={restore.error} />
      {status === 'counted' ? (
        <Button
          label="Exclude"
          variant="plain"
          onPress={() => navigate('ExcludeFlight', { competitionId, flightId })}
        />
      ) : (
        <Button
          label="Count it again"
          variant="plain"
          isPending={restore.isPending}
          onPress={restore.run}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.l },
});
