import FileBraces from 'lucide-react-native/icons/file-braces';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';

import { useAccount, useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatCount } from '../../ui/formatCount';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { ProgressCard } from '../import/ProgressCard';
import { useProgressAction } from '../import/useProgressAction';
import {
  createExport,
  hasOmissions,
  NO_SERVER_DATA_MESSAGE,
  type ExportResult,
} from './createExport';

function ResultNotices({ result }: { result: ExportResult }): ReactNode {
  if (!hasOmissions(result)) {
    const message = `Your export is ready, with ${formatCount(result.flightCount, 'flight')}. Save it outside the app to keep it.`;
    return <Notice tone="success" message={message} />;
  }
  const missingCount = result.flightsWithoutTrack.length;
  return (
    <>
      {result.isServerDataMissing && <Notice tone="warning" message={NO_SERVER_DATA_MESSAGE} />}
      {missingCount > 0 && (
        <Notice
          tone="warning"
          message={`The track of ${formatCount(missingCount, 'flight')} could not be downloaded. Check your connection, and open the app on any phone that still has flights to upload.`}
        />
      )}
    </>
  );
}

export function ExportScreen(): ReactNode {
  const runtime = useRuntime();
  const account = useAccount();
  const [result, setResult] = useState<ExportResult>();
  const share = useAction((path: string) =>
    runtime.services.system.shareFile(path, 'application/zip'),
  );
  const create = useProgressAction(async (options) => {
    setResult(undefined);
    const newResult = await createExport(runtime, account, options);
    setResult(newResult);
    if (newResult && !hasOmissions(newResult)) {
      share.run(newResult.path);
    }
  });

  function renderActions(): ReactNode {
    if (create.isPending) {
      return <ProgressCard title="Exporting" progress={create.progress} onCancel={create.cancel} />;
    }
    if (!result) {
      return <Button label="Export everything" onPress={create.run} />;
    }
    if (!hasOmissions(result)) {
      return <Button label="Save or share" icon={Share} onPress={() => share.run(result.path)} />;
    }
    return (
      <>
        <Button label="Try again" onPress={create.run} />
        <Button
          label="Save incomplete export"
          variant="secondary"
          onPress={() => share.run(result.path)}
        />
      </>
    );
  }

  return (
    <Screen>
      <RowGroup>
        <ListRow icon={Route} title="Tracks" subtitle="Your original IGC files, unchanged" />
        <ListRow icon={Table} title="Logbook" subtitle="A CSV file for any spreadsheet" />
        <ListRow
          icon={FileBraces}
          title="Everything else"
          subtitle="Equipment, plans, settings, friends and more, as JSON"
        />
      </RowGroup>
      <Caption>
        You get one ZIP. Importing it restores your flights, notes, equipment and plans. It holds
        your private flights too, so take care where you send it.
      </Caption>
      {result && <ResultNotices result={result} />}
      <ErrorNotice error={create.error ?? share.error} />
      {renderActions()}
    </Screen>
  );
}
