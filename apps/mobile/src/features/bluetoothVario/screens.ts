import { BluetoothVarioScreen } from './BluetoothVarioScreen';

export const bluetoothVarioScreens = {
  BluetoothVario: { screen: BluetoothVarioScreen, options: { title: 'Bluetooth vario' } },
};
