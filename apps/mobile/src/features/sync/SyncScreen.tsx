import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorCodeMessage } from '../../api/errorMessages';
import { useAccount, useRuntime } from '../../RuntimeContext';
import { shareBytes } from '../../storage/shareBytes';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatDate } from '../../ui/dates';
import { formatCount } from '../../ui/formatCount';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useAction } from '../../ui/useAction';
import { useSyncStatus, type RejectedRecord } from './useSyncStatus';

function RejectedRow({ collection, id }: RejectedRecord): ReactNode {
  const flight = useAccount().data.flights.get(id);
  const record = collection.records.get(id);
  const retry = useAction(
    () => record && collection.records.set(id, { ...record, rejectionCode: undefined }),
  );
  const undo = useAction(() => collection.discardEdits(id));
  return (
    <ListRow
      title={
        flight
          ? `Flight of ${formatDate(flight.localDate)}`
          : `A change in ${collection.entityType.name}`
      }
      subtitle={`${getErrorCodeMessage(record?.rejectionCode ?? '')} It is kept on this phone.`}
      trailing={
        <View>
          <Button label="Retry" variant="plain" onPress={retry.run} />
          {record?.pending?.method === 'patch' && (
            <Button label="Undo edit" variant="plain" onPress={undo.run} />
          )}
        </View>
      }
    />
  );
}

export function SyncScreen(): ReactNode {
  const account = useAccount();
  const { services, log } = useRuntime();
  const { unsyncedCount, rejectedRecords, error } = useSyncStatus();
  const synchronize = useAction(() => account.synchronize());
  const shareLog = useAction(() => {
    const text = `Flight Logger ${services.appVersion}\n${log.getText()}\n`;
    return shareBytes(services, 'diagnostic-log.txt', 'text/plain', new TextEncoder().encode(text));
  });

  return (
    <Screen>
      {unsyncedCount === 0 ? (
        <Notice tone="success" message="Everything on this phone is on the server." />
      ) : (
        <Notice
          message={`${formatCount(unsyncedCount, 'change')} waiting. Sync runs by itself when you have a signal.`}
        />
      )}
      <ErrorNotice error={shareLog.error ?? error} />
      <Button label="Sync now" onPress={synchronize.run} isPending={synchronize.isPending} />
      {rejectedRecords.length > 0 && (
        <Section title="Not accepted by the server">
          <RowGroup>
            {rejectedRecords.map((record) => (
              <RejectedRow key={`${record.collection.entityType.name}/${record.id}`} {...record} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <ListRow
          icon={FileText}
          title="Share diagnostic log"
          subtitle="Recent errors, for whoever runs your server. It holds no positions."
          onPress={shareLog.run}
        />
      </RowGroup>
    </Screen>
  );
}
