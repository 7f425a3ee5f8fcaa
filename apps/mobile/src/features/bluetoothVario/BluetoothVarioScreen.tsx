import { useIsFocused } from '@react-navigation/native';
import BluetoothIcon from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import type { BluetoothDevice, BluetoothState } from '../../services/bluetooth';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Caption, Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useLinkDescription, useNearbyDevices } from './hooks';

function RadioNotice({ state }: { state: BluetoothState }): ReactNode {
  const { bluetoothVario, services } = useRuntime();
  const openSettings = useAction(() => services.system.openSettings());
  switch (state) {
    case 'off':
      return <Notice tone="warning" message="Bluetooth is off. Turn it on to use your vario." />;
    case 'unsupported':
      return <Notice tone="warning" message="This phone has no Bluetooth Low Energy." />;
    case 'denied':
      return (
        <>
          <Notice
            tone="warning"
            message="Allow Flight Logger to use Bluetooth, so that it can find your vario."
            action={{ label: 'Settings', onPress: openSettings.run }}
          />
          <Button
            label="Try again"
            variant="plain"
            onPress={() => bluetoothVario.requestAccess()}
          />
        </>
      );
    default:
      return null;
  }
}

interface NearbyDevicesProps {
  pairedId?: string;
  onSelect(device: BluetoothDevice): void;
}

function NearbyDevices({ pairedId, onSelect }: NearbyDevicesProps): ReactNode {
  const devices = useNearbyDevices().filter(({ id }) => id !== pairedId);
  return (
    <Section title="Nearby" trailing={<ActivityIndicator aria-label="Searching" />}>
      {devices.length > 0 && (
        <RowGroup>
          {devices.map((device) => (
            <ListRow
              key={device.id}
              title={device.name}
              trailing={
                <Text variant="label" color="accent">
                  Pair
                </Text>
              }
              onPress={() => onSelect(device)}
            />
          ))}
        </RowGroup>
      )}
      <Caption>
        Not listed? Switch your vario on and close other apps that use it. It needs Bluetooth Low
        Energy, and one of these outputs: LK8EX1, XC Tracer, LXWP0, BlueFly or OpenVario.
      </Caption>
    </Section>
  );
}

export function BluetoothVarioScreen(): ReactNode {
  const { bluetoothVario, services } = useRuntime();
  const { device } = useStore(bluetoothVario.pairing);
  const { state } = useStore(services.bluetooth.status);
  const { isForeground } = useStore(services.appState);
  const isFocused = useIsFocused();
  const linkDescription = useLinkDescription();
  const setDevice = useAction((newDevice?: BluetoothDevice) =>
    bluetoothVario.pairing.setState({ device: newDevice }),
  );
  return (
    <Screen>
      <Text color="textSecondary">
        A paired vario connects by itself whenever you record. If it drops out, your phone takes
        over.
      </Text>
      <RadioNotice state={state} />
      <ErrorNotice error={setDevice.error} />
      {device && (
        <Section
          title="Your vario"
          trailing={<Button label="Forget" variant="plain" onPress={() => setDevice.run()} />}
        >
          <RowGroup>
            <ListRow icon={BluetoothIcon} title={device.name} subtitle={linkDescription} />
          </RowGroup>
        </Section>
      )}
      {state === 'on' && isForeground && isFocused && (
        <NearbyDevices pairedId={device?.id} onSelect={setDevice.run} />
      )}
    </Screen>
  );
}
