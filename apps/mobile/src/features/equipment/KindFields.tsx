import {
  DEFAULT_WING_PERFORMANCE,
  SPEED_UNITS,
  VARIO_UNITS,
  type UnitDefinition,
} from '@flight-logger/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceField } from '../../ui/Field';
import { FieldRow } from '../../ui/FieldRow';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { useFormat } from '../profile/useFormat';
import { WING_CLASS_OPTIONS } from '../profile/wingClasses';
import type { EquipmentFormControl } from './equipmentForm';
import { OptionalDateField } from './OptionalDateField';

interface KindFieldsProps {
  control: EquipmentFormControl;
}

/** Two significant digits, so that a converted value reads 240 ft/min, not 236.22. */
function formatTypicalValue(value: number, unit: UnitDefinition): string {
  return String(Number((value / unit.size).toPrecision(2)));
}

export function WingFields({ control }: KindFieldsProps): ReactNode {
  const { field } = useController({ control, name: 'wingClass' });
  const { units } = useFormat();
  const speedUnit = SPEED_UNITS[units.speed];
  const varioUnit = VARIO_UNITS[units.vario];
  const defaults = DEFAULT_WING_PERFORMANCE[field.value];
  return (
    <>
      <ChoiceField
        label="Wing class"
        options={WING_CLASS_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <Column gap="xs">
        <FieldRow>
          <FormTextField
            control={control}
            name="trimSpeedKmh"
            label={`Trim speed (${speedUnit.symbol})`}
            placeholder={formatTypicalValue(defaults.trimSpeedKmh, speedUnit)}
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="sinkRateMps"
            label={`Sink at trim (${varioUnit.symbol})`}
            placeholder={formatTypicalValue(defaults.sinkRateMps, varioUnit)}
            inputMode="decimal"
          />
        </FieldRow>
        <Caption>For the final glide. Leave empty for a typical wing of its class.</Caption>
      </Column>
    </>
  );
}

export function ReserveFields({ control }: KindFieldsProps): ReactNode {
  return (
    <>
      <OptionalDateField control={control} name="repackDueAt" label="Next repack due" />
      <FormTextField
        control={control}
        name="repackIntervalMonths"
        label="Months between repacks"
        inputMode="numeric"
      />
    </>
  );
}

export function PriorUsageFields({ control }: KindFieldsProps): ReactNode {
  return (
    <Column gap="xs">
      <FieldRow>
        <FormTextField
          control={control}
          name="priorHours"
          label="Earlier hours"
          placeholder="0"
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="priorFlightCount"
          label="Earlier flights"
          placeholder="0"
          inputMode="numeric"
        />
      </FieldRow>
      <Caption>Flying that is not in this logbook, by you or a previous owner.</Caption>
    </Column>
  );
}
