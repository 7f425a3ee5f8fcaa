import { useServices } from '../RuntimeContext';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive step, and resolves with the pilot's choice. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  return async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) => {
    const choice = await dialogs.showDialog({
      title,
      message,
      buttons: [
        { label: cancelLabel, choice: false, style: 'cancel' },
        { label: confirmLabel, choice: true, style: 'destructive' },
      ],
    });
    return choice === true;
  };
}
