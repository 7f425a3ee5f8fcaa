import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAccount, useRuntime } from '../../../RuntimeContext';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { formatCount } from '../../../ui/formatCount';
import { FormFooter } from '../../../ui/FormFooter';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Caption, Text } from '../../../ui/Text';
import { useConfirm } from '../../../ui/useConfirm';
import { VisibilityField } from '../../flights/VisibilityField';
import { ProgressCard } from '../ProgressCard';
import { useProgressAction } from '../useProgressAction';
import type { Batch } from './batch';
import { importBatch, type BatchChoices } from './batchImport';
import { BatchSummary, type BatchSummaryProps } from './BatchSummary';
import { WingChoiceFields } from './WingChoiceFields';
import { suggestWingChoices } from './wingChoices';

// A restore asks nothing, so a track that was added to the export is not shared unasked.
const RESTORE_CHOICES: BatchChoices = { visibility: 'private', wingChoices: [] };

function BatchContents({ batch: { backup, tracks, ignoredCount } }: { batch: Batch }): ReactNode {
  if (backup) {
    return (
      <Card>
        <Text variant="heading">An export of {formatCount(backup.flights.length, 'flight')}</Text>
        <Caption>
          With {formatCount(backup.equipment.length, 'item')} of equipment and{' '}
          {formatCount(backup.plans.length, 'plan')}. Flights keep their notes and visibility.
          Nothing that you already have is changed.
        </Caption>
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="heading">{formatCount(tracks.length, 'file')} to import</Text>
      <Caption>
        Flights that you already have, walks and drives are skipped.
        {ignoredCount > 0 && ` Left out: ${formatCount(ignoredCount, 'file')} in other formats.`}
      </Caption>
    </Card>
  );
}

export function BatchForm({ batch }: { batch: Batch }): ReactNode {
  const runtime = useRuntime();
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [visibility, setVisibility] = useState(account.data.settings.get().defaultVisibility);
  const [wingChoices, setWingChoices] = useState(() =>
    suggestWingChoices(runtime.services, account.data, batch.tracks),
  );
  const [summary, setSummary] = useState<BatchSummaryProps>();

  const importAll = useProgressAction(async (options) => {
    const choices = batch.backup ? RESTORE_CHOICES : { visibility, wingChoices };
    const results = await importBatch(runtime, account, batch, { ...choices, ...options });
    setSummary({ results, isCancelled: options.signal.aborted });
  });

  usePreventRemove(importAll.isPending, async ({ data }) => {
    const question = {
      title: 'Stop importing?',
      message: 'The flights imported so far stay in your logbook.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep importing',
    };
    if (await confirm(question)) {
      navigation.dispatch(data.action);
    }
  });

  if (summary) {
    return <BatchSummary {...summary} />;
  }
  if (importAll.isPending) {
    return (
      <Screen>
        <ProgressCard title="Importing" progress={importAll.progress} onCancel={importAll.cancel} />
      </Screen>
    );
  }
  return (
    <>
      <Screen>
        <BatchContents batch={batch} />
        {batch.failures.length > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(batch.failures.length, 'other file')} cannot be read. The summary will say why.`}
          />
        )}
        {!batch.backup && (
          <>
            <VisibilityField
              label="Visibility of all flights"
              value={visibility}
              onChange={setVisibility}
            />
            <WingChoiceFields choices={wingChoices} onChange={setWingChoices} />
          </>
        )}
      </Screen>
      <FormFooter>
        <ErrorNotice error={importAll.error} />
        <Button label={batch.backup ? 'Restore' : 'Import all'} onPress={importAll.run} />
      </FormFooter>
    </>
  );
}
