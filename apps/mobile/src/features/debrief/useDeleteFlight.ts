import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../RuntimeContext';
import { useAction, type AsyncAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';

/** Deletes an own flight after confirmation, and closes the screen. */
export function useDeleteFlight(flightId: string): AsyncAction<[]> {
  const { flights } = useAccount().data;
  const navigation = useNavigation();
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this flight?',
      message:
        'It is removed from all your devices, totals and competitions. This cannot be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      flights.delete(flightId);
      navigation.goBack();
    }
  });
}
