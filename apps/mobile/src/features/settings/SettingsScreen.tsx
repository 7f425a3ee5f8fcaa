import { settingsFieldsSchema, type SettingsFields } from '@flight-logger/contract';
import {
  ALTITUDE_UNITS,
  DISTANCE_UNITS,
  SPEED_UNITS,
  VARIO_UNITS,
  type UnitDefinition,
} from '@flight-logger/core';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { Card, RowGroup } from '../../ui/Card';
import { ChoiceField } from '../../ui/Field';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useAction } from '../../ui/useAction';
import { DeleteAccountRow } from '../deletion/DeleteAccountRow';
import { VisibilityField } from '../flights/VisibilityField';
import { LiveSettings } from '../live/LiveSettings';

interface UnitSetting {
  name: 'distanceUnit' | 'altitudeUnit' | 'speedUnit' | 'varioUnit';
  label: string;
  units: Record<string, UnitDefinition>;
}

const UNIT_SETTINGS: UnitSetting[] = [
  { name: 'distanceUnit', label: 'Distance', units: DISTANCE_UNITS },
  { name: 'altitudeUnit', label: 'Altitude', units: ALTITUDE_UNITS },
  { name: 'speedUnit', label: 'Speed', units: SPEED_UNITS },
  { name: 'varioUnit', label: 'Vario', units: VARIO_UNITS },
];

export function SettingsScreen(): ReactNode {
  const { data } = useAccount();
  const settings = useSingleton(data.settings);
  const update = useAction((changes: Partial<SettingsFields>) => data.settings.update(changes));
  return (
    <Screen>
      <ErrorNotice error={update.error} />
      <Section title="Privacy">
        <Card>
          <VisibilityField
            label="Visibility of new flights"
            value={settings.defaultVisibility}
            onChange={(defaultVisibility) => update.run({ defaultVisibility })}
          />
        </Card>
        <LiveSettings />
      </Section>
      <Section title="Units">
        <Card>
          {UNIT_SETTINGS.map(({ name, label, units }) => (
            <ChoiceField
              key={name}
              label={label}
              options={settingsFieldsSchema.shape[name].options.map((value) => ({
                value,
                label: units[value].symbol,
              }))}
              value={settings[name]}
              onChange={(value) => update.run({ [name]: value })}
            />
          ))}
        </Card>
      </Section>
      <Section title="Account">
        <RowGroup>
          <DeleteAccountRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
