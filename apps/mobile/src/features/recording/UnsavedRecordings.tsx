import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/EmptyState';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { useSaveRecording } from './useSaveRecording';

/** Offers to save, one at a time, the recordings that ended without reaching the logbook. */
export function UnsavedRecordings(): ReactNode {
  const { navigate } = useNavigation();
  const { recorder, services } = useRuntime();
  const { data } = useAccount();
  const recordingId = useStore(recorder.store, () => recorder.getUnsavedIds(data).at(0));
  const save = useSaveRecording((segments) => navigate('SaveFlight', { segments }));
  const shareFile = useAction((id: string) =>
    services.system.shareFile(recorder.files.getFile(data, id).path, 'application/octet-stream'),
  );
  if (save.isPending) {
    return <LoadingState label="Saving your flight" />;
  }
  if (!recordingId) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message="A recording ended before it was saved."
        action={{ label: 'Save it', onPress: () => save.run(recordingId) }}
      />
      <ErrorNotice error={shareFile.error ?? save.error} />
      {Boolean(save.error) && (
        <Button
          label="Export its IGC file"
          variant="secondary"
          onPress={() => shareFile.run(recordingId)}
        />
      )}
    </>
  );
}
