import { DeleteAccountScreen } from './DeleteAccountScreen';

export const deletionScreens = {
  DeleteAccount: { screen: DeleteAccountScreen, options: { title: 'Delete account' } },
};
