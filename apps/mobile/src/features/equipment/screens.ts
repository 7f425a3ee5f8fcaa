import { createSheetOptions } from '../../navigation/screenOptions';
import { EditEquipmentScreen } from './EditEquipmentScreen';
import { EquipmentScreen } from './EquipmentScreen';

export const equipmentScreens = {
  Equipment: { screen: EquipmentScreen, options: { title: 'Equipment' } },
  EditEquipment: { screen: EditEquipmentScreen, options: createSheetOptions('Add equipment') },
};
