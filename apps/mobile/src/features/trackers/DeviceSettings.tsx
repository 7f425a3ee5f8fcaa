import { routes, type PairedTracker } from '@flight-logger/contract';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../RuntimeContext';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

interface DeviceSetting {
  label: string;
  value: string;
}

function listDeviceSettings({ type, token }: PairedTracker, serverUrl: string): DeviceSetting[] {
  const ingestUrl = serverUrl + routes.ingestTrackerFix.path;
  const osmAndUrl = serverUrl + routes.ingestOsmAndQuery.path;
  if (token === null) {
    return [{ label: 'Server address', value: ingestUrl }];
  }
  if (type === 'osmand') {
    return [
      { label: 'Server address', value: osmAndUrl },
      { label: 'Device identifier (your token)', value: token },
      {
        label: 'Web address for the OsmAnd app',
        value: `${osmAndUrl}?id=${token}&lat={0}&lon={1}&timestamp={2}&altitude={4}`,
      },
    ];
  }
  return [
    { label: 'Server address', value: ingestUrl },
    { label: 'Bearer token', value: token },
    { label: 'Address for a device with no token setting', value: `${ingestUrl}?token=${token}` },
  ];
}

interface DeviceSettingsProps {
  tracker: PairedTracker;
  onDone(): void;
}

/** What to enter in a device that sends its positions straight to the server. */
export function DeviceSettings({ tracker, onDone }: DeviceSettingsProps): ReactNode {
  const { serverUrl, system } = useServices();
  const [copiedValue, setCopiedValue] = useState<string>();
  const copy = useAction(async (value: string) => {
    await system.copyText(value);
    setCopiedValue(value);
  });
  const message = tracker.token
    ? 'Paired. Enter these in your tracker now: the token is shown only once. Keep it secret.'
    : 'Paired. Enter this address in your tracker.';

  return (
    <Screen>
      <Notice tone="success" message={message} />
      <Card>
        {listDeviceSettings(tracker, serverUrl).map(({ label, value }) => (
          <Row key={label}>
            <Column gap="none" isFlexible>
              <Caption>{label}</Caption>
              <Text selectable>{value}</Text>
            </Column>
            <IconButton
              icon={value === copiedValue ? Check : Copy}
              accessibilityLabel={`${value === copiedValue ? 'Copied' : 'Copy'}: ${label}`}
              onPress={() => copy.run(value)}
            />
          </Row>
        ))}
      </Card>
      <ErrorNotice error={copy.error} />
      <Button label="Done" onPress={onDone} />
    </Screen>
  );
}
