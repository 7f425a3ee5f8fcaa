import { DELETION_CONFIRMATION } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactNode } from 'react';

import { useAccount, useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/Field';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

export function DeleteAccountScreen(): ReactNode {
  const { accountDeletion } = useRuntime();
  const account = useAccount();
  const { navigate } = useNavigation();
  const [confirmation, setConfirmation] = useState('');
  const deleteAccount = useAction(() => accountDeletion.deleteAccount(account));
  return (
    <Screen>
      <Card>
        <Text role="heading" variant="heading">
          Take your flights with you
        </Text>
        <Text color="textSecondary">
          Save your tracks and your logbook as one file before you go.
        </Text>
        <Button label="Export everything" icon={FileDown} onPress={() => navigate('Export')} />
      </Card>
      <Card>
        <Text role="heading" variant="heading">
          This cannot be undone
        </Text>
        <Text color="textSecondary">
          You are signed out on every device, and your flights are erased from this phone. Your
          profile, flights, positions and scores are hidden at once, and erased from the server
          within a day.
        </Text>
        <Text color="textSecondary">
          Routes you published, takeoffs you added and competitions that others joined stay, without
          your name.
        </Text>
        <TextField
          label={`Type ${DELETION_CONFIRMATION} to confirm`}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ErrorNotice error={deleteAccount.error} />
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={confirmation.trim() !== DELETION_CONFIRMATION}
          isPending={deleteAccount.isPending}
          onPress={deleteAccount.run}
        />
      </Card>
    </Screen>
  );
}
