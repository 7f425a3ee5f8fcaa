import { competitionFieldsSchema } from '@flight-logger/contract';
import { SCORING_METHODS } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { RowGroup } from '../../ui/Card';
import { ChoiceField, Field } from '../../ui/Field';
import { FieldRow } from '../../ui/FieldRow';
import { FormDateTimeField } from '../../ui/FormDateTimeField';
import { FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/ListRow';
import { WING_CLASS_OPTIONS } from '../profile/wingClasses';
import type { CompetitionFormControl } from './competitionForm';
import { KIND_LABELS, SCORING_DESCRIPTIONS, SCORING_LABELS } from './labels';

const KIND_OPTIONS = competitionFieldsSchema.shape.kind.options.map((value) => ({
  value,
  label: KIND_LABELS[value],
}));
const SCORING_OPTIONS = SCORING_METHODS.map((value) => ({ value, label: SCORING_LABELS[value] }));

interface ControlProps {
  control: CompetitionFormControl;
}

function WingClassesField({ control }: ControlProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'wingClasses' });
  return (
    <Field label="Wing classes" errorMessage={fieldState.error?.message}>
      <RowGroup>
        {WING_CLASS_OPTIONS.map(({ value, label }) => {
          const otherClasses = field.value.filter((wingClass) => wingClass !== value);
          return (
            <SwitchRow
              key={value}
              title={label}
              isOn={field.value.includes(value)}
              onChange={(isOn) => field.onChange(isOn ? [...otherClasses, value] : otherClasses)}
            />
          );
        })}
      </RowGroup>
    </Field>
  );
}

export function CompetitionFormFields({ control }: ControlProps): ReactNode {
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: scoring } = useController({ control, name: 'scoring' });
  return (
    <>
      <ChoiceField
        label="Kind"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormTextField control={control} name="name" label="Name" />
      <FieldRow>
        <FormDateTimeField control={control} name="startsAt" mode="date" label="First day" />
        <FormDateTimeField control={control} name="endsAt" mode="date" label="Last day" />
      </FieldRow>
      <ChoiceField
        label="Scoring"
        hint={SCORING_DESCRIPTIONS[scoring.value]}
        options={SCORING_OPTIONS}
        value={scoring.value}
        onChange={scoring.onChange}
      />
      <FormTextField
        control={control}
        name="bestFlightCount"
        label="Best flights per pilot"
        hint="Leave empty to count every flight."
        placeholder="All"
        keyboardType="number-pad"
      />
      <WingClassesField control={control} />
      <FormTextField control={control} name="rules" label="Rules" multiline />
    </>
  );
}
