import {
  trackerPairingSchema,
  type PairedTracker,
  type TrackerType,
} from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { DeviceSettings } from './DeviceSettings';
import { pairTracker } from './queries';
import { TEXT_BY_TRACKER_TYPE } from './trackerTexts';

function SetupSteps({ steps }: { steps: string[] }): ReactNode {
  return (
    <Card>
      {steps.map((step, stepIndex) => (
        <Row key={step}>
          <Text variant="label" color="accent">
            {stepIndex + 1}
          </Text>
          <Column isFlexible>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function PairTrackerScreen({ route }: StaticScreenProps<{ type: TrackerType }>): ReactNode {
  const { type } = route.params;
  const { name, setupSteps, field: fieldText, limitations } = TEXT_BY_TRACKER_TYPE[type];
  const account = useAccount();
  const navigation = useNavigation();
  const [pairedTracker, setPairedTracker] = useState<PairedTracker>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(trackerPairingSchema),
    defaultValues: { type, deviceId: '', isIdOnly: false },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const pair = useAction(
    handleSubmit(async (values) => {
      const tracker = await pairTracker(account, values);
      disableDiscardGuard();
      if (type === 'tracker' || type === 'osmand') {
        setPairedTracker(tracker);
      } else {
        navigation.goBack();
      }
    }),
  );

  if (pairedTracker) {
    return <DeviceSettings tracker={pairedTracker} onDone={navigation.goBack} />;
  }
  return (
    <Screen>
      <ScreenHeader title={name} />
      <SetupSteps steps={setupSteps} />
      {fieldText && (
        <FormTextField
          {...fieldText}
          control={control}
          name="deviceId"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      {type === 'tracker' && (
        <Controller
          control={control}
          name="isIdOnly"
          render={({ field }) => (
            <RowGroup>
              <SwitchRow
                title="ID only"
                subtitle="For a device that cannot send a token. Anyone who guesses its ID can fake your position."
                isOn={field.value ?? false}
                onChange={field.onChange}
              />
            </RowGroup>
          )}
        />
      )}
      <ErrorNotice error={pair.error} />
      <Button label="Pair" isPending={pair.isPending} onPress={pair.run} />
      <Caption>{limitations}</Caption>
    </Screen>
  );
}
