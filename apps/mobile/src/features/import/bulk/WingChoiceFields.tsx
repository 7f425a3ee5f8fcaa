import type { ReactNode } from 'react';

import { useAccount } from '../../../RuntimeContext';
import { useEntities } from '../../../sync/hooks';
import { formatCount } from '../../../ui/formatCount';
import { PickerField } from '../../../ui/PickerField';
import { Section } from '../../../ui/Section';
import { getEquipmentOptions } from '../../equipment/FlightEquipmentFields';
import { NEW_WING, type WingChoice } from './wingChoices';

interface WingChoiceFieldsProps {
  choices: WingChoice[];
  onChange(choices: WingChoice[]): void;
}

export function WingChoiceFields({ choices, onChange }: WingChoiceFieldsProps): ReactNode {
  const wingOptions = getEquipmentOptions(useEntities(useAccount().data.equipment), 'wing');
  if (choices.length === 0) {
    return null;
  }
  return (
    <Section title="Wings named in the files">
      {choices.map((choice) => (
        <PickerField
          key={choice.gliderName}
          label={`${choice.gliderName || 'No name'} (${formatCount(choice.fileCount, 'file')})`}
          options={[
            ...wingOptions,
            ...(choice.gliderName ? [{ value: NEW_WING, label: 'Add as a new wing' }] : []),
            { value: null, label: 'No wing' },
          ]}
          value={choice.wingId}
          onChange={(wingId) =>
            onChange(choices.map((other) => (other === choice ? { ...choice, wingId } : other)))
          }
        />
      ))}
    </Section>
  );
}
