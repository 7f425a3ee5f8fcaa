import { StackActions, useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileUp from 'lucide-react-native/icons/file-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useAccount, useRuntime, useServices } from '../../RuntimeContext';
import type { ExternalFile } from '../../services/externalFiles';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useAction } from '../../ui/useAction';
import { BatchForm } from './bulk/BatchForm';
import { BatchSummary } from './bulk/BatchSummary';
import { PreviewForm } from './PreviewForm';
import { ProgressCard } from './ProgressCard';
import { readSelection, type Selection } from './selection';
import { useProgressAction } from './useProgressAction';

export function ImportScreen(): ReactNode {
  const runtime = useRuntime();
  const account = useAccount();
  const navigation = useNavigation();
  const { externalFiles } = useServices();
  const [selection, setSelection] = useState<Selection>();

  const read = useProgressAction(async (options, files: ExternalFile[]) => {
    const newSelection = await readSelection(runtime, account, files, options);
    if (newSelection?.kind === 'task') {
      navigation.dispatch(StackActions.replace('Planner', newSelection.task));
    } else {
      setSelection(newSelection);
    }
  });
  const pick = useAction(async () => {
    const files = await externalFiles.pickFiles({ isMultiple: true });
    if (files.length > 0) {
      read.run(files);
    }
  });
  const readIncomingFile = useEffectEvent(() => {
    const { file } = externalFiles.incoming.getState();
    if (file) {
      externalFiles.incoming.setState({ file: undefined });
      read.run([file]);
    }
  });
  useEffect(() => readIncomingFile(), []);

  if (selection?.kind === 'track') {
    return <PreviewForm preview={selection.preview} />;
  }
  if (selection?.kind === 'batch') {
    const { tracks, backup, failures } = selection.batch;
    return tracks.length > 0 || backup ? (
      <BatchForm batch={selection.batch} />
    ) : (
      <BatchSummary results={failures} isCancelled={false} />
    );
  }
  if (read.isPending) {
    return (
      <Screen>
        <ProgressCard title="Reading" progress={read.progress} onCancel={read.cancel} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ErrorNotice error={pick.error ?? read.error} />
      <Section title="What you can import">
        <RowGroup>
          <ListRow
            icon={Route}
            title="One flight"
            subtitle="An IGC file from a vario or another app"
          />
          <ListRow
            icon={FileArchive}
            title="A whole logbook"
            subtitle="Many IGC files, or a ZIP from an online contest"
          />
          <ListRow
            icon={RotateCcw}
            title="An export from this app"
            subtitle="Restores flights, notes, equipment and plans"
          />
        </RowGroup>
      </Section>
      <Button label="Choose files" icon={FileUp} isPending={pick.isPending} onPress={pick.run} />
    </Screen>
  );
}
