import { createSheetOptions } from '../../navigation/screenOptions';
import { EditProfileScreen } from './EditProfileScreen';

export const profileScreens = {
  EditProfile: { screen: EditProfileScreen, options: createSheetOptions('Your profile') },
};
