import { UserFacingError } from '../../api/errorMessages';
import { useServices } from '../../RuntimeContext';
import { useAction, type AsyncAction } from '../../ui/useAction';

/** Opens the phone, messages or maps app. */
export function useOpenUrl(): AsyncAction<[url: string]> {
  const { system } = useServices();
  return useAction(async (url: string) => {
    try {
      await system.openUrl(url);
    } catch (error) {
      throw new UserFacingError('This phone could not open the app for that.', { cause: error });
    }
  });
}
