import { useAccount, useRuntime } from '../../RuntimeContext';
import { useAction, type AsyncAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import type { RecordedSegment } from './recordedFlights';

/** Returns the action that saves a recording, or asks to discard one that is too short. */
export function useSaveRecording(
  onSaved: (segments: RecordedSegment[]) => void,
  onDiscarded?: () => void,
): AsyncAction<[recordingId: string]> {
  const { recorder } = useRuntime();
  const account = useAccount();
  const confirm = useConfirm();
  return useAction(async (recordingId: string) => {
    const segments = await recorder.saveRecording(account, recordingId);
    if (segments.length > 0) {
      onSaved(segments);
      return;
    }
    const isRunning = recorder.store.getState().recording?.id === recordingId;
    const shouldDiscard = await confirm({
      title: 'Too short to save',
      message: 'A flight needs at least one minute and 30 GPS positions.',
      confirmLabel: 'Discard',
      cancelLabel: isRunning ? 'Keep recording' : 'Cancel',
    });
    if (shouldDiscard) {
      recorder.deleteRecording(account.data, recordingId);
      onDiscarded?.();
    }
  });
}
